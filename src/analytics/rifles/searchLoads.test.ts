import { SAMPLE_RECIPE } from "../../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD, PELLET_LOAD } from "../../../dev/sample-data/sampleRifles";
import { searchLoads } from "./searchLoads";

const RIFLES = new Map([
  ["match", { name: "Match rifle .308" }],
  ["air", { name: "Field target .177" }],
]);
const LOADS = [
  {
    ...MATCH_LOAD,
    id: "handload",
    rifleId: "match",
    recipe: { ...SAMPLE_RECIPE, powder: "N140" },
    notes: "For Châteauroux (300 m)",
  },
  { ...PELLET_LOAD, id: "pellet", rifleId: "air" },
];

it.each([
  ["DOMED", ["pellet"]],
  [".308", ["handload"]],
  ["n-140", ["handload"]],
  ["N 140", ["handload"]],
  ["41,6gr", ["handload"]],
  ["8124", ["handload"]],
  [" brass  175 ", ["handload"]],
  ["chateauroux (", ["handload"]],
  ["brass domed", []],
])("finds for %j the loads %j", (query, expectedIds) => {
  expect(searchLoads(query, LOADS, RIFLES).map(({ id }) => id)).toEqual(expectedIds);
});

import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { listRecipeRows } from "./describeRecipe";

const listTexts = (recipe) =>
  listRecipeRows(recipe).map(({ label, value, valueDetail }) =>
    [label, value, valueDetail].filter(Boolean).join(" | "),
  );

it("lists each component with its lot", () => {
  expect(listTexts({ ...SAMPLE_RECIPE, primerLot: "P1", caseLot: "C1" })).toEqual([
    "Powder | Powder A | lot 8124",
    "Charge | 41.6 gr",
    "Primer | Large rifle match | lot P1",
    "Case | Brass A | fired 3× · lot C1",
    "Bullet lot | 2291",
    "COAL | 2.810 in",
    "Base to ogive | 2.197 in | jump 0.020 in",
  ]);
});

it.each([
  [{ projectileLot: "4417" }, "Lot number | 4417"],
  [{ powderLot: "8124" }, "Powder | lot 8124"],
  [{ firingCount: 0 }, "Case | new"],
  [{ jump: SAMPLE_RECIPE.jump }, "Jump | 0.020 in"],
])("shows %j alone", (recipe, expected) => {
  expect(listTexts(recipe)).toEqual([expected]);
});

import { listComponentNames } from "./listComponentNames";

const LOADS = [
  { recipe: { powder: "Powder A", primer: "Primer A" } },
  {},
  { recipe: { powder: "Powder B" } },
];
const TESTS = [{ powder: "powder b" }, { powder: "Powder C" }, { powder: "" }];

it("lists the powders of recipes and tests once, from the most used", () => {
  expect(listComponentNames("powder", LOADS, TESTS)).toEqual(["Powder B", "Powder A", "Powder C"]);
});

it("lists no powder as a primer", () => {
  expect(listComponentNames("primer", LOADS, TESTS)).toEqual(["Primer A"]);
});

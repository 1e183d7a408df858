import { createLoadTest, createWeight } from "../../../test/factories/loadTest";
import { findExceededRecipeLimit } from "./findExceededRecipeLimit";

const TESTED_LOAD = { id: "load-1", rifleId: "rifle-1", weight: createWeight("175") };

/** Powder A, with a maximum of 41.4 gr and pressure signs at 41.6 gr. */
const createHistory = (testOptions) => {
  const { test, charges } = createLoadTest({
    maximumCharge: createWeight("41.4"),
    charges: [{}, {}, { hasPressureSigns: true }],
    ...testOptions,
  });
  return {
    loads: new Map([[TESTED_LOAD.id, TESTED_LOAD]]),
    tests: new Map([[test.id, test]]),
    storedCharges: new Map(charges.map((charge) => [charge.id, charge])),
    unreadableChargeIds: [],
  };
};

const RECIPE = { powder: "powder-a", charge: createWeight("42") };
const NEW_LOAD = { id: "load-2", rifleId: "rifle-1", weight: createWeight("175"), recipe: RECIPE };

it.each([
  ["41.4", undefined],
  ["41.5", "maximum"],
])("gives a charge of %s gr the limit %s", (text, expected) => {
  const load = { ...TESTED_LOAD, recipe: { ...RECIPE, charge: createWeight(text) } };

  expect(findExceededRecipeLimit(load, createHistory())?.kind).toBe(expected);
});

it("flags the charge that showed pressure signs, and names its test", () => {
  const load = { ...TESTED_LOAD, recipe: { ...RECIPE, charge: createWeight("41.6") } };

  expect(findExceededRecipeLimit(load, createHistory({ maximumCharge: undefined }))).toMatchObject({
    kind: "pressure",
    sourceTest: { testId: "test-1" },
  });
});

it.each([
  ["another load of the rifle", {}],
  ["a copy in another rifle", { rifleId: "rifle-2", originLoadId: "load-1" }],
  ["a load without a weight yet", { weight: undefined }],
  ["a recipe without a powder", { recipe: { charge: RECIPE.charge } }],
])("applies to %s", (_title, changes) => {
  expect(findExceededRecipeLimit({ ...NEW_LOAD, ...changes }, createHistory())?.weight.text).toBe(
    "41.4",
  );
});

it.each([
  ["another rifle", { rifleId: "rifle-2" }],
  ["a lighter bullet", { weight: createWeight("155") }],
  ["another powder", { recipe: { ...RECIPE, powder: "Powder B" } }],
])("does not apply to %s", (_title, changes) => {
  expect(findExceededRecipeLimit({ ...NEW_LOAD, ...changes }, createHistory())).toBeUndefined();
});

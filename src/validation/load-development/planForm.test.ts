import { assert, integer, property } from "fast-check";

import { createWeight } from "../../../test/factories/loadTest";
import { getDisplayUnits } from "../../units/unitSystem";
import { calculateLastChargeWeight, listChargeWeights } from "./chargeWeights";
import { createBlankPlanForm, createPlanFormSchema } from "./planForm";

const createSeries = (start, step, chargeCount) => ({
  startCharge: createWeight(start),
  step: createWeight(step),
  chargeCount,
});

const listErrors = (changes, inheritedLimits = {}) => {
  const form = {
    ...createBlankPlanForm("load-1", getDisplayUnits({ unitSystem: "metric" })),
    ...createSeries("40.1", "0.3", "5"),
    powder: "Powder A",
    ...changes,
  };
  const schema = createPlanFormSchema(({ maximumCharge }) => ({
    maximum: maximumCharge && { weight: maximumCharge },
    ...inheritedLimits,
  }));
  return schema.safeParse(form).error?.issues.map(({ message }) => message) ?? [];
};

it.each([
  ["40.1", "0.3", ["40.1", "40.4", "40.7", "41.0", "41.3"]],
  ["40", "1", ["40.0", "41.0", "42.0"]],
  ["3.2", ".05", ["3.20", "3.25", "3.30"]],
])("lists exact charges from %s in steps of %s", (start, step, expected) => {
  const weights = listChargeWeights(createSeries(start, step, expected.length));

  expect(weights.map(({ text }) => text)).toEqual(expected);
});

it("agrees with integer arithmetic in hundredths of a grain", () => {
  const formatHundredths = (count) => String(count).padStart(3, "0").replace(/\d\d$/, ".$&");

  assert(
    property(
      integer({ min: 50, max: 30_000 }),
      integer({ min: 1, max: 500 }),
      integer({ min: 3, max: 20 }),
      (start, step, count) => {
        const series = createSeries(formatHundredths(start), formatHundredths(step), count);
        expect(calculateLastChargeWeight(series).text).toBe(
          formatHundredths(start + (count - 1) * step),
        );
      },
    ),
  );
});

it("accepts a plan that ends exactly at the maximum", () => {
  expect(listErrors({ maximumCharge: createWeight("41,3") })).toEqual([]);
});

it("refuses a plan that ends exactly at pressure signs", () => {
  expect(listErrors({}, { pressure: { weight: createWeight("41.30") } })).toEqual([
    "Stay below 41.30 gr.",
  ]);
});

it.each([
  [{ maximumCharge: createWeight("41.2") }, "End at or below 41.2 gr."],
  [{ maximumCharge: createWeight("400") }, "Enter a charge from 0.5 to 300 gr."],
  [{ startCharge: createWeight("299") }, "End at or below 300 gr."],
  [{ startCharge: createWeight("") }, "Enter a charge from 0.5 to 300 gr."],
  [{ step: createWeight("0") }, "Enter a step from 0.01 to 5 gr."],
  [{ step: createWeight(`0.${"3".repeat(200)}`) }, "Use at most 2 decimal places."],
  [{ chargeCount: "2" }, "Enter a number from 3 to 20."],
  [{ chargeCount: "21" }, "Enter a number from 3 to 20."],
  [{ shotsPerCharge: "6" }, "Enter a number from 1 to 5."],
])("refuses invalid plan %#", (changes, expected) => {
  expect(listErrors(changes)).toEqual([expect.stringContaining(expected)]);
});

describe("a comparison", () => {
  const createInches = (text) => ({ text, unit: "in" });
  const createNames = (...texts) => ({
    variable: "name",
    namedVariants: texts.map((text) => ({ text })),
  });
  const DEPTH_PLAN = {
    type: "comparison",
    powder: "",
    startCharge: createWeight(""),
    startDepth: createInches("2.2"),
    depthStep: createInches("-0,003"),
    shotsPerCharge: "30",
  };

  it.each([
    [{}, []],
    [{ shotsPerCharge: "31" }, ["Enter a number from 2 to 30."]],
    [{ chargeCount: "11" }, ["Enter a number from 2 to 10."]],
    [{ depthStep: createInches("0.0005") }, ["Use at most 3 decimal places."]],
    [{ depthStep: createInches("0") }, ["Enter a step other than 0."]],
    [{ depthStep: { text: "0.1", unit: "mm" } }, ["Use the start's unit: in."]],
    [{ ...createNames("A", "B"), startDepth: createInches(""), chargeCount: "" }, []],
    [createNames("Lot 1", " lot 1"), ["Another variant has this name."]],
    [{ fixedCharge: createWeight("41") }, ["Enter the powder of this charge."]],
    [
      {
        ...createNames("A", "B"),
        powder: "A",
        fixedCharge: createWeight("41.1"),
        maximumCharge: createWeight("41"),
      },
      ["This is above your maximum of 41 gr."],
    ],
  ])("with %j has the errors %j", (changes, expected) => {
    expect(listErrors({ ...DEPTH_PLAN, ...changes })).toEqual(expected);
  });

  it("cannot use a charge that showed pressure signs", () => {
    const weight = createWeight("41");

    expect(
      listErrors({ ...DEPTH_PLAN, powder: "A", fixedCharge: weight }, { pressure: { weight } }),
    ).toEqual(["Stay below the pressure signs at 41 gr."]);
  });
});

import type { NumberRule, QuantityRule } from "../fields";

export const CHARGE_RULE: QuantityRule<"gr"> = {
  subjectKey: "loadDevelopment.subjects.charge",
  minimum: 0.5,
  maximum: 300,
  limitUnit: "gr",
  units: ["gr"],
};

export const CHARGE_STEP_RULE: QuantityRule<"gr"> = {
  ...CHARGE_RULE,
  subjectKey: "loadDevelopment.subjects.step",
  minimum: 0.01,
  maximum: 5,
};

export const CHARGE_COUNT_RULE: NumberRule = {
  subjectKey: "loadDevelopment.subjects.count",
  minimum: 3,
  maximum: 20,
};

export const SHOTS_PER_CHARGE_RULE: NumberRule = {
  subjectKey: "loadDevelopment.subjects.count",
  minimum: 1,
  maximum: 5,
};

export const MAXIMUM_CHARGE_FRACTION_DIGITS = 2;

/** The limit of each coordinate of an impact. */
export const MAXIMUM_IMPACT_OFFSET_MM = 5000;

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

export const VARIANT_COUNT_RULE: NumberRule = { ...CHARGE_COUNT_RULE, minimum: 2, maximum: 10 };

/** A variance needs two shots. */
export const SHOTS_PER_VARIANT_RULE: NumberRule = {
  ...SHOTS_PER_CHARGE_RULE,
  minimum: 2,
  maximum: 30,
};

/** An overall length, a base to ogive or a jump, which is negative into the lands. */
export const SEATING_DEPTH_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "comparison.subjects.depth",
  minimum: -5,
  maximum: 200,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
};

export const DEPTH_STEP_RULE: QuantityRule<"mm" | "in"> = {
  ...SEATING_DEPTH_RULE,
  subjectKey: "loadDevelopment.subjects.step",
  maximum: 5,
};

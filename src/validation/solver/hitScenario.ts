import { z } from "zod";

import type { HitTarget } from "../../ballistics";
import { convertValue, formatDecimal, type Quantity, type Unit } from "../../units";
import type { DisplayUnits, DistanceUnit } from "../../units/unitSystem";
import { createDraftQuantitySchema, getDefaultUnit, type QuantityRule } from "../fields";
import { parseRequiredQuantity } from "./parseOptionalQuantity";

export const HIT_TARGET_SHAPES = ["circle", "rectangle"] as const;

const TARGET_SIZE_RULE: QuantityRule<"cm" | "in" | "mm"> = {
  subjectKey: "solver.hitChance.subjects.size",
  minimum: 0.1,
  maximum: 500,
  limitUnit: "cm",
  units: ["cm", "in", "mm"],
  kind: "offset",
};

const WIND_MARGIN_RULE: QuantityRule<DisplayUnits["wind"]> = {
  subjectKey: "solver.hitChance.subjects.margin",
  minimum: 0,
  maximum: 20,
  limitUnit: "m/s",
  units: ["m/s", "mph", "km/h"],
  kind: "wind",
};

const DISTANCE_MARGIN_RULE: QuantityRule<DistanceUnit> = {
  subjectKey: "solver.hitChance.subjects.margin",
  minimum: 0,
  maximum: 200,
  limitUnit: "m",
  units: ["m", "yd"],
  kind: "distance",
};

export const HIT_SCENARIO_RULES = {
  diameter: TARGET_SIZE_RULE,
  width: TARGET_SIZE_RULE,
  height: TARGET_SIZE_RULE,
  windMargin: WIND_MARGIN_RULE,
  distanceMargin: DISTANCE_MARGIN_RULE,
};

export type HitScenarioField = keyof typeof HIT_SCENARIO_RULES;

/** The fields as the user left them, valid or not. A margin is half of a 95% interval. */
export const hitScenarioSchema = z.object({
  shape: z.enum(HIT_TARGET_SHAPES),
  diameter: createDraftQuantitySchema(TARGET_SIZE_RULE),
  width: createDraftQuantitySchema(TARGET_SIZE_RULE),
  height: createDraftQuantitySchema(TARGET_SIZE_RULE),
  windMargin: createDraftQuantitySchema(WIND_MARGIN_RULE),
  distanceMargin: createDraftQuantitySchema(DISTANCE_MARGIN_RULE),
});

export type HitScenario = z.infer<typeof hitScenarioSchema>;

/** In the `limitUnit` of each rule. */
const DEFAULT_VALUES = {
  bullet: { size: 40, windMargin: 2, distanceMargin: 2 },
  pellet: { size: 4, windMargin: 1, distanceMargin: 1 },
};

export const createHitScenario = (
  projectile: keyof typeof DEFAULT_VALUES,
  units: DisplayUnits,
): HitScenario => {
  const createWholeQuantity = <U extends Unit>(
    rule: QuantityRule<U>,
    value: number,
  ): Quantity<U> => {
    const unit = getDefaultUnit(rule, units);
    return { text: formatDecimal(convertValue(value, rule.limitUnit, unit), 0), unit };
  };
  const defaults = DEFAULT_VALUES[projectile];
  const size = createWholeQuantity(TARGET_SIZE_RULE, defaults.size);

  return {
    shape: "circle",
    diameter: size,
    width: size,
    height: size,
    windMargin: createWholeQuantity(WIND_MARGIN_RULE, defaults.windMargin),
    distanceMargin: createWholeQuantity(DISTANCE_MARGIN_RULE, defaults.distanceMargin),
  };
};

export type HitScenarioValues = {
  target: HitTarget;
  windMarginMps: number;
  distanceMarginM: number;
};

type FieldErrors = Partial<Record<HitScenarioField, string>>;

const parseTarget = (scenario: HitScenario): { target?: HitTarget; errors?: FieldErrors } => {
  if (scenario.shape === "circle") {
    const { value, error } = parseRequiredQuantity(scenario.diameter, TARGET_SIZE_RULE, "mm");
    return value === undefined
      ? { errors: { diameter: error } }
      : { target: { shape: "circle", diameterMm: value } };
  }

  const width = parseRequiredQuantity(scenario.width, TARGET_SIZE_RULE, "mm");
  const height = parseRequiredQuantity(scenario.height, TARGET_SIZE_RULE, "mm");
  return width.value === undefined || height.value === undefined
    ? { errors: { width: width.error, height: height.error } }
    : { target: { shape: "rectangle", widthMm: width.value, heightMm: height.value } };
};

/** `values` is absent while a field in use has an error. */
export const parseHitScenario = (
  scenario: HitScenario,
): { values?: HitScenarioValues; errors: FieldErrors } => {
  const { target, errors } = parseTarget(scenario);
  const wind = parseRequiredQuantity(scenario.windMargin, WIND_MARGIN_RULE, "m/s");
  const distance = parseRequiredQuantity(scenario.distanceMargin, DISTANCE_MARGIN_RULE, "m");

  return target && wind.value !== undefined && distance.value !== undefined
    ? { values: { target, windMarginMps: wind.value, distanceMarginM: distance.value }, errors: {} }
    : { errors: { ...errors, windMargin: wind.error, distanceMargin: distance.error } };
};

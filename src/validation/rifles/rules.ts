import { BC_RANGE } from "../../ballistics";
import type { AngularUnit, Quantity } from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import type { NumberRule, QuantityRule } from "../fields";
import type { PlausibilityRule } from "./plausibility";
import {
  type DragCheckInput,
  findDragModelQuestion,
  findSightHeightQuestion,
  findVelocityQuestion,
  findWeightQuestion,
  type VelocityCheckInput,
  type WeightCheckInput,
} from "./plausibilityChecks";

export const PROJECTILE_TYPES = ["bullet", "pellet"] as const;

export const SIGHT_HEIGHT_RULE: QuantityRule<"mm" | "in"> & PlausibilityRule<Quantity> = {
  subjectKey: "rifles.subjects.sightHeight",
  minimum: 0,
  maximum: 150,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
  findQuestion: findSightHeightQuestion,
};

/** Barrels are marked in inches in metric countries too, so it follows no unit setting. */
export const TWIST_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "rifles.subjects.twist",
  minimum: 3,
  maximum: 80,
  limitUnit: "in",
  units: ["in", "mm"],
  notation: "ratio",
  unitPatterns: { mm: /^(1:)?[1-9]\d{2}/ },
};

export const CLICK_VALUE_RULE: QuantityRule<AngularUnit> = {
  subjectKey: "rifles.subjects.clickValue",
  minimum: 0.01,
  maximum: 1,
  limitUnit: "MIL",
  units: ["MIL", "MOA"],
  notation: "fraction",
};

/** In the unit of the rifle's click value. */
export const TRAVEL_PER_TURN_RULE: NumberRule = {
  subjectKey: "rifles.subjects.travelPerTurn",
  minimum: 1,
  maximum: 50,
};

/** Makers quote grains in metric countries too, so it follows no unit setting. */
export const PROJECTILE_WEIGHT_RULE: QuantityRule<"g" | "gr"> & PlausibilityRule<WeightCheckInput> =
  {
    subjectKey: "rifles.subjects.weight",
    minimum: 1,
    maximum: 2000,
    limitUnit: "gr",
    units: ["gr", "g"],
    findQuestion: findWeightQuestion,
  };

const DECIMAL_BELOW_TWO = /^[01]?[.,]\d/;

export const PROJECTILE_DIAMETER_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "rifles.subjects.diameter",
  minimum: 2,
  maximum: 25,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
  unitPatterns: { in: DECIMAL_BELOW_TWO, mm: /^([2-9][.,]|[4-9]$)/ },
};

export const PROJECTILE_LENGTH_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "rifles.subjects.length",
  minimum: 0.1,
  maximum: 3,
  fractionDigits: 3,
  limitUnit: "in",
  units: ["mm", "in"],
  kind: "length",
  unitPatterns: { in: DECIMAL_BELOW_TWO },
};

export const BC_RULE: NumberRule & PlausibilityRule<DragCheckInput> = {
  subjectKey: "rifles.subjects.bc",
  ...BC_RANGE,
  fractionDigits: 3,
  findQuestion: findDragModelQuestion,
};

export const VELOCITY_RULE: QuantityRule<VelocityUnit> = {
  subjectKey: "rifles.subjects.velocity",
  minimum: 50,
  maximum: 1500,
  limitUnit: "m/s",
  units: ["m/s", "fps"],
  kind: "velocity",
};

export const MUZZLE_VELOCITY_RULE: QuantityRule<VelocityUnit> &
  PlausibilityRule<VelocityCheckInput> = { ...VELOCITY_RULE, findQuestion: findVelocityQuestion };

export const BAND_THRESHOLD_RULE: QuantityRule<VelocityUnit> = { ...VELOCITY_RULE, minimum: 0 };

export const POWDER_SENSITIVITY_RULE: QuantityRule<"m/s/°C" | "fps/°F" | "fps/°C"> = {
  subjectKey: "rifles.subjects.powderSensitivity",
  minimum: -3,
  maximum: 3,
  limitUnit: "m/s/°C",
  units: ["m/s/°C", "fps/°F", "fps/°C"],
  kind: "powderSensitivity",
};

export const ZERO_HEIGHT_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "rifles.subjects.zeroHeight",
  minimum: -500,
  maximum: 500,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
};

export const MAXIMUM_BAND_COUNT = 8;

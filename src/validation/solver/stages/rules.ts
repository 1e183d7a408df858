import type { QuantityRule } from "../../fields";
import { WIND_SPEED_RULE } from "..";

export const MAXIMUM_STAGE_TARGET_COUNT = 20;

export const BEARING_RULE: QuantityRule<"°"> = {
  subjectKey: "solver.stages.subjects.bearing",
  minimum: -180,
  maximum: 180,
  limitUnit: "°",
  units: ["°"],
};

export const CROSSING_SPEED_RULE: typeof WIND_SPEED_RULE = {
  ...WIND_SPEED_RULE,
  subjectKey: "solver.stages.subjects.crossingSpeed",
};

import type { NumberRule, QuantityRule } from "../fields";

export const ROUND_COUNT_RULE: NumberRule = {
  subjectKey: "log.subjects.roundCount",
  minimum: 0,
  maximum: 9999,
};

export const SESSION_GROUP_SHOT_COUNT_RULE: NumberRule = {
  subjectKey: "log.subjects.shotCount",
  minimum: 2,
  maximum: 100,
};

export const SESSION_GROUP_SIZE_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "log.subjects.groupSize",
  minimum: 0,
  maximum: 3000,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
};

export const CARCASS_WEIGHT_RULE: QuantityRule<"kg" | "lb"> = {
  subjectKey: "log.subjects.carcassWeight",
  minimum: 0.01,
  maximum: 2000,
  limitUnit: "kg",
  units: ["kg", "lb"],
  kind: "carcassWeight",
};

export const LATITUDE_RULE: NumberRule = {
  subjectKey: "log.subjects.latitude",
  minimum: -90,
  maximum: 90,
};

export const LONGITUDE_RULE: NumberRule = {
  subjectKey: "log.subjects.longitude",
  minimum: -180,
  maximum: 180,
};

export const MAXIMUM_SESSION_DISTANCE_COUNT = 20;
export const MAXIMUM_SESSION_GROUP_COUNT = 30;

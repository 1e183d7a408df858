import type { NumberRule } from "../../fields";

export const COUNTING_SHOT_COUNT_RULE: NumberRule = {
  subjectKey: "log.scoreBook.subjects.shotCount",
  minimum: 1,
  maximum: 60,
};

/** Sighters are lettered from A to Z. */
export const SIGHTER_COUNT_RULE: NumberRule = {
  subjectKey: "log.scoreBook.subjects.sighterCount",
  minimum: 0,
  maximum: 26,
};

/** In the unit of the sight. */
export const SIGHT_SETTING_RULE: NumberRule = {
  subjectKey: "log.scoreBook.subjects.setting",
  minimum: -200,
  maximum: 200,
};

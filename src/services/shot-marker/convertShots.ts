import { countShots, type Course } from "../../analytics";
import {
  COUNTING_SHOT_COUNT_RULE,
  IMPACT_SCORES,
  impactSchema,
  SIGHTER_COUNT_RULE,
  type StringShot,
} from "../../validation";
import type { ShotMarkerString } from "./types";

/** A score that is not in `IMPACT_SCORES`, such as a decimal one, is left to the app's scoring. */
export const convertShots = ({ shots }: ShotMarkerString): StringShot[] =>
  shots.map(({ xMm, yMm, score, isSighter }) => ({
    role: isSighter ? "sighter" : "counting",
    impact: impactSchema.safeParse({ x: xMm, y: yMm }).data,
    markedScore: IMPACT_SCORES.find((candidate) => candidate === score.toUpperCase()),
  }));

/** Whether `storedShots` are at the positions of the shots of `source`. */
export const hasSamePositions = (
  { shots }: ShotMarkerString,
  storedShots: readonly StringShot[],
): boolean =>
  shots.length === storedShots.length &&
  storedShots.some(({ impact }) => impact) &&
  storedShots.every(
    ({ impact }, index) =>
      !impact || (impact.x === shots[index].xMm && impact.y === shots[index].yMm),
  );

export const convertCourse = (source: ShotMarkerString): Course => {
  const shots = convertShots(source);
  return {
    shots,
    sighterCount: countShots({ shots }, "sighter"),
    countingShotCount: Math.max(
      countShots({ shots }, "counting"),
      COUNTING_SHOT_COUNT_RULE.minimum,
    ),
  };
};

export const hasTooManyShots = (source: ShotMarkerString): boolean => {
  const { sighterCount, countingShotCount } = convertCourse(source);
  return (
    sighterCount > SIGHTER_COUNT_RULE.maximum ||
    countingShotCount > COUNTING_SHOT_COUNT_RULE.maximum
  );
};

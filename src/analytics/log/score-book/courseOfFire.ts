import { range } from "d3-array";

import { type ScoredString, SIGHTER_COUNT_RULE, type StringShot } from "../../../validation";

const MAXIMUM_CONVERTED_COUNT = 2;

export type Course = Pick<ScoredString, "shots" | "sighterCount" | "countingShotCount">;

/** A position in the course of fire. `label` is "A" for the first sighter, and "1" for shot 1. */
export type ShotSlot = { label: string; role: StringShot["role"] };

export const countShots = ({ shots }: Pick<Course, "shots">, role: StringShot["role"]): number =>
  shots.filter((shot) => shot.role === role).length;

/** The fired shots that count, with the converted sighters. */
export const countScoringShots = (course: Course): number =>
  course.shots.length - countShots(course, "sighter");

/** The slot of each fired shot, then those still to fire. A shot that counts ends the sighters. */
export const listShotSlots = (course: Course): ShotSlot[] => {
  const { shots, sighterCount, countingShotCount } = course;
  const scoringShotCount = countScoringShots(course);
  const roles = [
    ...shots.map(({ role }) => role),
    ...range(scoringShotCount > 0 ? 0 : sighterCount - shots.length).map(() => "sighter" as const),
    ...range(countingShotCount - scoringShotCount).map(() => "counting" as const),
  ];

  let sighterIndex = 0;
  return roles.map((role, index) => ({
    role,
    label:
      role === "sighter"
        ? String.fromCharCode("A".charCodeAt(0) + sighterIndex++)
        : String(index - sighterIndex + 1),
  }));
};

/** `undefined` once the last shot is fired. */
export const findNextSlot = (course: Course): ShotSlot | undefined =>
  listShotSlots(course).at(course.shots.length);

/** The most sighters that can count: the last two, if the string has room for them. */
export const countConvertibleSighters = (course: Course): number => {
  const firedCount = countShots(course, "counting");
  return Math.min(
    MAXIMUM_CONVERTED_COUNT,
    course.shots.length - firedCount,
    course.countingShotCount - firedCount,
  );
};

export const canAddSighter = (course: Course): boolean =>
  countScoringShots(course) === 0 && course.shots.length < SIGHTER_COUNT_RULE.maximum;

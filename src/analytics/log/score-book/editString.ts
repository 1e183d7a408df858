import type { ScoredString, StringShot } from "../../../validation";
import { countConvertibleSighters, findNextSlot } from "./courseOfFire";

/** Adds the next shot with the current sight setting. A complete string is returned unchanged. */
export const recordShot = (
  string: ScoredString,
  result: Pick<StringShot, "impact" | "markedScore">,
): ScoredString => {
  const slot = findNextSlot(string);
  if (!slot) return string;

  const shot = { ...result, role: slot.role, setting: string.nextSetting };
  return { ...string, shots: [...string.shots, shot] };
};

export const changeStringShot = (
  string: ScoredString,
  shotIndex: number,
  changes: Partial<StringShot>,
): ScoredString => ({
  ...string,
  shots: string.shots.map((shot, index) => (index === shotIndex ? { ...shot, ...changes } : shot)),
});

/** Makes the last `convertedCount` sighters count, and no others. */
export const convertSighters = (string: ScoredString, convertedCount: number): ScoredString => {
  const convertedIndexes = string.shots
    .flatMap(({ role }, index) => (role === "counting" ? [] : index))
    .reverse()
    .slice(0, Math.min(convertedCount, countConvertibleSighters(string)));

  return {
    ...string,
    shots: string.shots.map((shot, index) =>
      shot.role === "counting"
        ? shot
        : { ...shot, role: convertedIndexes.includes(index) ? "converted" : "sighter" },
    ),
  };
};

/** Removing a converted sighter cancels the whole conversion. */
export const undoLastShot = (string: ScoredString): ScoredString => {
  const shorterString = { ...string, shots: string.shots.slice(0, -1) };
  return string.shots.at(-1)?.role === "converted"
    ? convertSighters(shorterString, 0)
    : shorterString;
};

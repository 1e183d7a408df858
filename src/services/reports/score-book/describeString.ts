import {
  calculatePossibleTotal,
  calculateScoreTotal,
  convertClicksToAngle,
  getStringFace,
  type ScorableString,
  type ScoreTotal,
  type ShotSlot,
  type StringFace,
} from "../../../analytics";
import { i18n } from "../../../i18n";
import {
  type CorrectionAxis,
  formatQuantity,
  formatTrimmedDecimal,
  getCorrectionDirection,
  joinSummary,
} from "../../../units";
import type { ScoredString } from "../../../validation";

/** Enough for a click of 1/8 MOA. */
const SETTING_FRACTION_DIGITS = 3;

const formatTotal = (total: ScoreTotal, string: StringFace): string =>
  i18n.t(`log.scoreBook.totals.${getStringFace(string).notation}`, total);

/** "48.5" or "194-3X". */
export const formatStringTotal = (string: ScorableString): string =>
  formatTotal(calculateScoreTotal(string), string);

/** "of 50.10". */
export const describePossibleTotal = (string: ScorableString): string =>
  i18n.t("log.scoreBook.possible", { total: formatTotal(calculatePossibleTotal(string), string) });

/** "600 yd · 2 and 10". */
export const describeCourse = ({
  distance,
  sighterCount,
  countingShotCount,
}: Pick<ScoredString, "sighterCount" | "countingShotCount"> & Partial<StringFace>): string =>
  joinSummary([
    distance && formatQuantity(distance),
    sighterCount === 0
      ? i18n.t("log.scoreBook.shotCount", { count: countingShotCount })
      : i18n.t("log.scoreBook.course", { sighterCount, countingShotCount }),
  ]);

/** "Target Rifle face", with the face's own distance if the string was shot from another. */
export const describeFace = (string: StringFace): string => {
  const discipline = i18n.t(`tools.target.disciplines.${string.discipline}`);
  const distance = formatQuantity(getStringFace(string).distance);
  return distance === formatQuantity(string.distance)
    ? i18n.t("log.scoreBook.face.name", { discipline })
    : i18n.t("tools.target.faceName", { discipline, distance });
};

/** "Sighter A" or "Shot 6". */
export const describeSlot = ({ role, label }: ShotSlot): string =>
  i18n.t(`log.scoreBook.slots.${role}`, { label });

/** "R 3.5" for windage, and "15.25" for elevation. */
export const formatSightAngle = (
  angle: number,
  axis: CorrectionAxis,
  fractionDigits: number = SETTING_FRACTION_DIGITS,
): string => {
  const text = formatTrimmedDecimal(angle, fractionDigits);
  if (axis === "elevation" || text === "0") return text;

  const initial = i18n.t(`solver.directionInitials.${getCorrectionDirection(axis, angle)}`);
  return `${initial} ${formatTrimmedDecimal(Math.abs(angle), fractionDigits)}`;
};

export const formatSightSetting = (
  clickCount: number,
  clickValue: ScoredString["clickValue"],
  axis: CorrectionAxis,
): string => formatSightAngle(convertClicksToAngle(clickCount, clickValue), axis);

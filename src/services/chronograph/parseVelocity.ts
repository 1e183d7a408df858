import { isInRange, parseDecimal } from "../../units";
import { ChronographFileError } from "./ChronographFileError";
import { hasVelocityUnit } from "./velocityUnit";

/** Spans less than a factor of 1000, so it admits one reading of "2,810" or of "856,125". */
const MEASURABLE_RANGE = { minimum: 10, maximum: 9999 };
/** From a slow pellet in m/s to a fast bullet in fps. Separates velocities from other numbers. */
const TYPICAL_RANGE = { minimum: 50, maximum: 5000 };

const MISSED_SHOT_PATTERN = /^([-–—]*|nan|n\/a)$/i;
/** "2.810" is 2810 in a German spreadsheet and a cartridge length in an English one. */
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\.\d{3}(?![\d,])/;

const removeUnitSuffix = (text: string): string =>
  text.replace(/(\d)(\D+)$/, (match, digit, suffix) =>
    /^\s*\S+$/.test(suffix) && hasVelocityUnit(suffix) ? digit : match,
  );

/** The non-negative number in `text`, which can end with a velocity unit. */
export const parseMagnitude = (text: string): number | undefined => {
  const numberText = removeUnitSuffix(text);
  let result = parseDecimal(numberText);
  if (result.status === "ambiguous") result = parseDecimal(numberText, MEASURABLE_RANGE);
  return result.status === "parsed" && result.value >= 0 ? result.value : undefined;
};

export const isTypicalVelocity = (text: string): boolean =>
  isInRange(parseMagnitude(text) ?? NaN, TYPICAL_RANGE);

/** `null` is a missed shot. An implausible value is kept, for the preview to mark. */
export const parseVelocity = (text: string, rowNumber: number): number | null => {
  if (MISSED_SHOT_PATTERN.test(text)) return null;
  if (AMBIGUOUS_POINT_PATTERN.test(text)) {
    throw new ChronographFileError("ambiguousVelocity", { rowNumber, text });
  }

  const velocity = parseMagnitude(text);
  if (velocity === undefined)
    throw new ChronographFileError("invalidVelocity", { rowNumber, text });
  return velocity === 0 ? null : velocity;
};

import { range } from "d3-array";

import { roundDecimal } from "./format";
import { convertValue, type Unit } from "./unitTable";

const MINIMUM_DIGIT_COUNT = 4;
const MAXIMUM_FRACTION_DIGITS = 6;

const countSignificantDigits = (value: number): number =>
  value.toExponential().replace(/e.*|\D/g, "").length;

/** `value` with 0, 1, 2… decimal places. */
const listRoundings = (value: number): number[] =>
  range(MAXIMUM_FRACTION_DIGITS + 1).map((digitCount) => roundDecimal(value, digitCount));

const isEqualAtPrecision = (first: number, second: number, digitCount: number): boolean =>
  first.toPrecision(digitCount) === second.toPrecision(digitCount);

/** The number with fewer digits of which `value` is a conversion: 100 m for 109.4 yd. */
const findOriginalValue = (value: number, unit: Unit, originalUnit: Unit): number | undefined => {
  const digitCount = Math.max(MINIMUM_DIGIT_COUNT, countSignificantDigits(value));
  return listRoundings(convertValue(value, unit, originalUnit)).find(
    (candidate) =>
      countSignificantDigits(candidate) < digitCount &&
      isEqualAtPrecision(convertValue(candidate, originalUnit, unit), value, digitCount),
  );
};

/** Converts to the fewest digits, from four, with which converting back returns `value`. */
export const convertReversibly = (value: number, sourceUnit: Unit, targetUnit: Unit): number => {
  const exactValue = convertValue(value, sourceUnit, targetUnit);
  const isReversible = (candidate: number): boolean =>
    isEqualAtPrecision(candidate, exactValue, MINIMUM_DIGIT_COUNT) &&
    findOriginalValue(candidate, targetUnit, sourceUnit) === value;

  return (
    findOriginalValue(value, sourceUnit, targetUnit) ??
    listRoundings(exactValue).find(isReversible) ??
    roundDecimal(exactValue, MAXIMUM_FRACTION_DIGITS)
  );
};

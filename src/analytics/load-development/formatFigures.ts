import { groups } from "d3-array";

import { i18n } from "../../i18n";
import {
  type AngularUnit,
  calculateAngularSize,
  convertQuantity,
  convertValue,
  type CorrectionAxis,
  type DisplayUnits,
  formatDecimal,
  formatQuantity,
  getCorrectionDirection,
  NO_VALUE,
  type Quantity,
} from "../../units";
import type { ChargeResult, Impact } from "../../validation";

type SizeUnit = DisplayUnits["groupSize"];

const SIZE_FRACTION_DIGITS: Record<SizeUnit, number> = { mm: 1, in: 2 };
const OFFSET_FRACTION_DIGITS: Record<SizeUnit, number> = { mm: 0, in: 2 };
const MINIMUM_RANGE_CHARGE_COUNT = 4;

/** A length on the target, without its unit. */
export const formatTargetLength = (lengthMm: number | undefined, unit: SizeUnit): string =>
  lengthMm === undefined
    ? NO_VALUE
    : formatDecimal(convertValue(lengthMm, "mm", unit), SIZE_FRACTION_DIGITS[unit]);

export const formatTargetAngle = (
  lengthMm: number | undefined,
  distance: Quantity,
  unit: AngularUnit,
): string =>
  lengthMm === undefined
    ? NO_VALUE
    : formatDecimal(calculateAngularSize(lengthMm, convertQuantity(distance, "m"), unit), 2);

const formatAxisOffset = (offsetMm: number, axis: CorrectionAxis, unit: SizeUnit): string => {
  const magnitude = convertValue(Math.abs(offsetMm), "mm", unit);
  const text = formatDecimal(magnitude, OFFSET_FRACTION_DIGITS[unit]);
  if (Number(text) === 0) return text;
  return i18n.t(`solver.directionInitials.${getCorrectionDirection(axis, offsetMm)}`) + text;
};

/** "R3 U5", without the unit. A coordinate that reads zero has no direction. */
export const formatImpactPosition = (impact: Impact | undefined, unit: SizeUnit): string =>
  impact
    ? `${formatAxisOffset(impact.x, "windage", unit)} ${formatAxisOffset(impact.y, "elevation", unit)}`
    : NO_VALUE;

export const formatVelocityFigure = (
  velocityMps: number | undefined,
  unit: DisplayUnits["velocity"],
  fractionDigits: number = 0,
): string =>
  velocityMps === undefined
    ? NO_VALUE
    : formatDecimal(convertValue(velocityMps, "m/s", unit), fractionDigits);

/** "41.0–42.8", without the unit. `charges` must not be empty. */
export const formatChargeRange = (charges: readonly ChargeResult[]): string =>
  `${charges[0].weight.text}–${charges[charges.length - 1].weight.text}`;

/** "41.0, 41.6–42.5 gr": a long run of adjacent charges becomes a range. */
export const formatChargeList = (charges: readonly ChargeResult[]): string => {
  const texts = groups(charges, (charge, listIndex) => charge.index - listIndex).flatMap(
    ([, run]) =>
      run.length < MINIMUM_RANGE_CHARGE_COUNT
        ? run.map(({ weight }) => weight.text)
        : formatChargeRange(run),
  );
  return formatQuantity({ text: texts.join(", "), unit: "gr" });
};

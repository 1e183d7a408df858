import { i18n } from "../i18n";
import { type AngularUnit, calculateAngularSize, calculateClickCount } from "./angularSize";
import { formatDecimal, formatOffset, NO_VALUE } from "./format";
import type { Quantity } from "./quantity";

export type CorrectionUnit = AngularUnit | "cm" | "in" | "clicks";

/** A signed offset on the target, with what is needed to express it as an angle or in clicks. */
export type Correction = { offsetMm: number; distanceM: number; clickValue: Quantity<AngularUnit> };

/** `sign` is that of the displayed figure: 0 if `magnitudeText` reads zero. */
type FormattedCorrection = { magnitudeText: string; sign: -1 | 0 | 1 };

/** The nearest whole number of clicks, with the sign of `offsetMm`. */
export const countCorrectionClicks = ({ offsetMm, distanceM, clickValue }: Correction): number =>
  calculateClickCount(calculateAngularSize(offsetMm, distanceM, "MIL"), clickValue);

const formatMagnitude = (
  correction: Correction,
  unit: CorrectionUnit,
  angleFractionDigits: number,
): string => {
  const { distanceM } = correction;
  const sizeMm = Math.abs(correction.offsetMm);

  if (unit === "cm" || unit === "in") return formatOffset(sizeMm, unit);
  if (distanceM === 0) return NO_VALUE;
  if (unit === "clicks") {
    return String(countCorrectionClicks({ ...correction, offsetMm: sizeMm }));
  }
  return formatDecimal(calculateAngularSize(sizeMm, distanceM, unit), angleFractionDigits);
};

export const formatCorrection = (
  correction: Correction,
  unit: CorrectionUnit,
  angleFractionDigits: number = 1,
): FormattedCorrection => {
  const magnitudeText = formatMagnitude(correction, unit, angleFractionDigits);
  if (magnitudeText === NO_VALUE || Number(magnitudeText) === 0) return { magnitudeText, sign: 0 };
  return { magnitudeText, sign: correction.offsetMm > 0 ? 1 : -1 };
};

/** The decimal places that show one click: 1 for 0.1 MIL, and 2 for 0.05 MIL, 1/4 or 1/8 MOA. */
export const countClickFractionDigits = ({ text }: Correction["clickValue"]): number => {
  const roundedText = String(Number(Number(text).toPrecision(2)));
  return roundedText.split(".").at(1)?.length ?? 1;
};

/** `correction` in the scope's unit, with enough decimal places for its click value. */
export const formatScopeAngle = (correction: Correction): FormattedCorrection => {
  const { clickValue } = correction;
  return formatCorrection(correction, clickValue.unit, countClickFractionDigits(clickValue));
};

export const CORRECTION_AXES = ["elevation", "windage"] as const;
export type CorrectionAxis = (typeof CORRECTION_AXES)[number];
type CorrectionDirection = "up" | "down" | "left" | "right";

export const getCorrectionDirection = (axis: CorrectionAxis, sign: number): CorrectionDirection => {
  if (axis === "elevation") return sign > 0 ? "up" : "down";
  return sign > 0 ? "right" : "left";
};

/** "U 4.7" or "L 13". A figure that reads zero has no direction. */
export const formatDirectedCorrection = (
  correction: Correction,
  axis: CorrectionAxis,
  unit: CorrectionUnit,
  angleFractionDigits?: number,
): string => {
  const { magnitudeText, sign } = formatCorrection(correction, unit, angleFractionDigits);
  if (sign === 0) return magnitudeText;
  return `${i18n.t(`solver.directionInitials.${getCorrectionDirection(axis, sign)}`)} ${magnitudeText}`;
};

/** `formatScopeAngle` with its direction: "R 1.25". */
export const formatDirectedScopeAngle = (correction: Correction, axis: CorrectionAxis): string => {
  const fractionDigits = countClickFractionDigits(correction.clickValue);
  return formatDirectedCorrection(correction, axis, correction.clickValue.unit, fractionDigits);
};

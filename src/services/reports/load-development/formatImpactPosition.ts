import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionAxis,
  formatDecimal,
  getCorrectionDirection,
  NO_VALUE,
  type Quantity,
} from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { Impact } from "../../../validation";
import type { Position } from "../solver/describePosition";

type SizeUnit = DisplayUnits["length"];

const OFFSET_FRACTION_DIGITS: Record<SizeUnit, number> = { mm: 0, in: 2 };

const roundOffset = (offsetMm: number, unit: SizeUnit): Quantity => ({
  text: formatDecimal(convertValue(offsetMm, "mm", unit), OFFSET_FRACTION_DIGITS[unit]),
  unit,
});

/** To 1 mm or 0.01 in. */
export const roundImpactPosition = ({ x, y }: Impact, unit: SizeUnit): Position => ({
  vertical: roundOffset(y, unit),
  horizontal: roundOffset(x, unit),
});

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

import { type AngularUnit, calculateAngularSize } from "./angularSize";
import { formatDecimal, NO_VALUE } from "./format";
import { convertQuantity, type Quantity } from "./quantity";
import type { LengthUnit, VelocityUnit } from "./unitSystem";
import { convertValue } from "./unitTable";

const SIZE_FRACTION_DIGITS: Record<LengthUnit, number> = { mm: 1, in: 2 };

/** A length on the target, without its unit. */
export const formatTargetLength = (lengthMm: number | undefined, unit: LengthUnit): string =>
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

export const formatVelocityFigure = (
  velocityMps: number | undefined,
  unit: VelocityUnit,
  fractionDigits: number = 0,
): string =>
  velocityMps === undefined
    ? NO_VALUE
    : formatDecimal(convertValue(velocityMps, "m/s", unit), fractionDigits);

import { type AngularUnit, calculateAngularSize } from "./angularSize";
import { formatDecimal, NO_VALUE } from "./format";
import { convertQuantity, type Quantity } from "./quantity";
import type { DisplayUnits } from "./unitSystem";
import { convertValue } from "./unitTable";

type SizeUnit = DisplayUnits["length"];

const SIZE_FRACTION_DIGITS: Record<SizeUnit, number> = { mm: 1, in: 2 };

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

export const formatVelocityFigure = (
  velocityMps: number | undefined,
  unit: DisplayUnits["velocity"],
  fractionDigits: number = 0,
): string =>
  velocityMps === undefined
    ? NO_VALUE
    : formatDecimal(convertValue(velocityMps, "m/s", unit), fractionDigits);

import { convertQuantity, type Quantity } from "./quantity";
import { convertValue } from "./unitTable";

export const ANGULAR_UNITS = ["MIL", "MOA"] as const;
export type AngularUnit = (typeof ANGULAR_UNITS)[number];

/** MIL is `sizeMm / distanceM`; one MOA is 1.047 in at 100 yd. */
export const calculateAngularSize = (
  sizeMm: number,
  distanceM: number,
  unit: AngularUnit,
): number => convertValue(sizeMm / distanceM, "MIL", unit);

/** Binary floating point puts an exact half, such as 0.35 / 0.1, just below the half. */
const HALF_CLICK_TOLERANCE = 1e-9;

/** Signed. A half click rounds away from zero in both directions. */
export const calculateClickCount = (
  angleMil: number,
  clickValue: Quantity<AngularUnit>,
): number => {
  const exactCount = Math.abs(angleMil) / convertQuantity(clickValue, "MIL");
  const clickCount = Math.round(exactCount + HALF_CLICK_TOLERANCE);
  return clickCount === 0 ? 0 : Math.sign(angleMil) * clickCount;
};

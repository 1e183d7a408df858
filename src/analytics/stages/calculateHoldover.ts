import {
  calculateAngularSize,
  calculateClickCount,
  convertQuantity,
  type Correction,
} from "../../units";

/** What remains of `elevation` with the turret at the click nearest to `dialledElevation`. */
export const calculateHoldover = (
  elevation: Correction,
  dialledElevation: Correction,
): Correction => {
  const { offsetMm, distanceM, clickValue } = dialledElevation;
  const clickCount = calculateClickCount(
    calculateAngularSize(offsetMm, distanceM, "MIL"),
    clickValue,
  );
  const dialledMil = clickCount * convertQuantity(clickValue, "MIL");

  return { ...elevation, offsetMm: elevation.offsetMm - dialledMil * elevation.distanceM };
};

import { convertQuantity, type Correction, countCorrectionClicks } from "../../../units";

/** What remains of `elevation` with the turret at the click nearest to `dialledElevation`. */
export const calculateHoldover = (
  elevation: Correction,
  dialledElevation: Correction,
): Correction => {
  const clickCount = countCorrectionClicks(dialledElevation);
  const dialledMil = clickCount * convertQuantity(dialledElevation.clickValue, "MIL");

  return { ...elevation, offsetMm: elevation.offsetMm - dialledMil * elevation.distanceM };
};

import { convertQuantity, countCorrectionClicks } from "../../units";
import type { SightCorrections } from "./calculateCorrections";
import type { TargetPoint } from "./targetPoint";

/** The solver's result as plain numbers, from which a worklet calculates any impact. */
export type ShotModel = {
  /** The distance on the target that one click moves the impact. */
  clickSizeMm: number;
  /** From aim point to impact, with elevation at the nearest click and the windage dial at 0. */
  impactOffset: TargetPoint;
  /** The dial position that cancels the drift. Positive is right. */
  requiredClickCount: number;
};

export const createShotModel = ({ elevation, windage }: SightCorrections): ShotModel => {
  const clickSizeMm = convertQuantity(windage.clickValue, "MIL") * windage.distanceM;

  return {
    clickSizeMm,
    impactOffset: {
      xMm: -windage.offsetMm,
      yMm: countCorrectionClicks(elevation) * clickSizeMm - elevation.offsetMm,
    },
    requiredClickCount: countCorrectionClicks(windage),
  };
};

/** A positive `dialClickCount` moves the impact to the right. */
export const calculateImpactPoint = (
  { impactOffset, clickSizeMm }: ShotModel,
  aimPoint: TargetPoint,
  dialClickCount: number,
): TargetPoint => {
  "worklet";
  return {
    xMm: aimPoint.xMm + impactOffset.xMm + dialClickCount * clickSizeMm,
    yMm: aimPoint.yMm + impactOffset.yMm,
  };
};

import type { HuntingRange } from "../../../analytics";
import type { PathPoint } from "../../../ballistics";

const MINIMUM_DEPTH_MM = 200;

/**
 * The height at which the drawn paths end: one zone diameter below the muzzle, so that the zone
 * stays readable. Without a zone, the path is drawn at least to the energy limit.
 */
export const findChartFloorMm = (
  path: readonly PathPoint[],
  { vitalRadiusMm, energyLimitM = 0 }: HuntingRange,
): number => {
  const muzzleHeightMm = path[0].totalPathMm;
  if (vitalRadiusMm !== undefined) return muzzleHeightMm - 2 * vitalRadiusMm;

  const limitHeightMm = path.find((point) => point.distanceM >= energyLimitM)?.totalPathMm ?? 0;
  return Math.min(muzzleHeightMm - MINIMUM_DEPTH_MM, limitHeightMm);
};

import type { TrajectoryRow } from "../../ballistics";
import type { Correction } from "../../units";
import type { Rifle } from "../../validation";

/** What to dial or hold. Positive is up for `elevation` and right for `windage`. */
export type SightCorrections = { elevation: Correction; windage: Correction };

export const calculateCorrections = (
  { distanceM, totalPathMm, totalDriftMm }: TrajectoryRow,
  { clickValue }: Rifle,
): SightCorrections => ({
  elevation: { offsetMm: -totalPathMm, distanceM, clickValue },
  windage: { offsetMm: -totalDriftMm, distanceM, clickValue },
});

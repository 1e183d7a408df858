import type { TrajectoryInput } from "./types";

export const calculateZeroLateralMil = ({
  zeroLateralMm = 0,
  zeroDistanceM,
}: TrajectoryInput): number => zeroLateralMm / zeroDistanceM;

/** The angle, positive to the right, by which the zero and `impactOffset` move every impact. */
export const calculateLateralOffsetMil = (input: TrajectoryInput): number =>
  calculateZeroLateralMil(input) + (input.impactOffset?.horizontalMil ?? 0);

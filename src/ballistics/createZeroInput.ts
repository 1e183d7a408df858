import type { TrajectoryInput } from "./types";

/** The shot with which the rifle was zeroed: level, without wind, in `zeroAtmosphere`. */
export const createZeroInput = (input: TrajectoryInput): TrajectoryInput => ({
  ...input,
  atmosphere: input.zeroAtmosphere,
  shotAngleDeg: 0,
  windSpeedMps: 0,
});

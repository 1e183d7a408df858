import { findDistanceBelowM } from "./findDistanceBelowM";
import { integrateFlight } from "./integrateFlight";
import { listDistances } from "./listDistances";
import type { TrajectoryInput } from "./types";

export const MAXIMUM_DISTANCE_M = 2000;

const TRANSONIC_MACH = 1.2;
const SAMPLE_STEP_M = 5;

export type FlightLimits = {
  /** The farthest distance reached, rounded down to 5 m; at most `MAXIMUM_DISTANCE_M`. */
  reachM: number;
  /** Where the speed falls below Mach 1.2: 0 if it starts below, `undefined` if it stays above. */
  transonicDistanceM: number | undefined;
  /** The same for Mach 1. */
  subsonicDistanceM: number | undefined;
};

export const findFlightLimits = (input: TrajectoryInput, boreAngleRad: number): FlightLimits => {
  const rows = integrateFlight(
    input,
    boreAngleRad,
    listDistances(MAXIMUM_DISTANCE_M, SAMPLE_STEP_M),
  );
  return {
    reachM: rows[rows.length - 1].distanceM,
    transonicDistanceM: findDistanceBelowM(rows, (row) => row.mach, TRANSONIC_MACH),
    subsonicDistanceM: findDistanceBelowM(rows, (row) => row.mach, 1),
  };
};

import { MAXIMUM_DISTANCE_M } from "./findFlightLimits";
import { integrateFlight } from "./integrateFlight";
import type { TrajectoryInput, TrajectoryRow } from "./types";

const INTERVAL_COUNT = 400;

/** Quadratic spacing serves pellets and bullets: 1 m apart at 20 m, and 7 m apart at 1000 m. */
const SAMPLE_DISTANCES_M = Array.from(
  { length: INTERVAL_COUNT + 1 },
  (_, index) => MAXIMUM_DISTANCE_M * (index / INTERVAL_COUNT) ** 2,
);

/** Rows over the whole flight, close enough for linear interpolation. */
export const sampleFlight = (input: TrajectoryInput, boreAngleRad: number): TrajectoryRow[] =>
  integrateFlight(input, boreAngleRad, SAMPLE_DISTANCES_M);

import { findBoreAngleRad } from "./findBoreAngleRad";
import { integrateFlight } from "./integrateFlight";
import type { TrajectoryInput, TrajectoryResult } from "./types";

/** Returns one row for each of `distancesM` that the projectile reaches, in the order given. */
export const solveTrajectory = (
  input: TrajectoryInput,
  distancesM: readonly number[],
): TrajectoryResult => {
  const invalidDistanceM = distancesM.find((distanceM) => Number.isNaN(distanceM) || distanceM < 0);
  if (invalidDistanceM !== undefined) {
    throw new RangeError(`distancesM must be non-negative, got ${invalidDistanceM}`);
  }

  const boreAngleRad = findBoreAngleRad(input);
  if (boreAngleRad === undefined) return { status: "zero-unreachable" };

  const ascendingDistancesM = [...distancesM].sort((first, second) => first - second);
  const rowsByDistanceM = new Map(
    integrateFlight(input, boreAngleRad, ascendingDistancesM).map((row) => [row.distanceM, row]),
  );
  return {
    status: "solved",
    rows: distancesM.flatMap((distanceM) => rowsByDistanceM.get(distanceM) ?? []),
  };
};

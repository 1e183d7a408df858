import { greatest, range } from "d3-array";

import { integrateFlight } from "./integrateFlight";
import type { TrajectoryInput, TrajectoryRow } from "./types";

export type PathPoint = Pick<TrajectoryRow, "distanceM" | "totalPathMm">;

/** The path after the bore is raised by `angleMil`. A small rotation does not change its shape. */
export const rotatePath = (path: readonly PathPoint[], angleMil: number): PathPoint[] =>
  path.map(({ distanceM, totalPathMm }) => ({
    distanceM,
    totalPathMm: totalPathMm + angleMil * distanceM,
  }));

/** The path once the elevation for `distanceM` is dialled; empty if `distanceM` is out of reach. */
export const listDialledPath = (
  input: TrajectoryInput,
  boreAngleRad: number,
  distanceM: number,
  segmentCount: number,
): PathPoint[] => {
  const distancesM = range(segmentCount + 1).map((index) => (index / segmentCount) * distanceM);
  const rows = integrateFlight(input, boreAngleRad, distancesM);
  const targetRow = rows.at(segmentCount);
  return targetRow ? rotatePath(rows, -targetRow.totalPathMm / distanceM) : [];
};

const APEX_SEGMENT_COUNT = 400;

/** The highest point above the line of sight of the dialled path. */
export const findApex = (
  input: TrajectoryInput,
  boreAngleRad: number,
  distanceM: number,
): PathPoint | undefined =>
  greatest(
    listDialledPath(input, boreAngleRad, distanceM, APEX_SEGMENT_COUNT),
    (point) => point.totalPathMm,
  );

import { maxIndex, min } from "d3-array";

import { type PathPoint, rotatePath } from "./dialledPath";
import { findDistanceBelowM } from "./findDistanceBelowM";

export type PointBlankRange = {
  nearM: number;
  farM: number;
  /** The range ends where the path rises above the zone, not where it falls below it. */
  endsAboveZone: boolean;
};

const getHeightMm = (point: PathPoint): number => point.totalPathMm;

/** Where `path` first rises above `heightMm`, if it does. */
const findAscentDistanceM = (path: readonly PathPoint[], heightMm: number): number | undefined =>
  findDistanceBelowM(path, (point) => -getHeightMm(point), -heightMm);

/** Where `path` falls below `heightMm` after its apex, if it does. */
export const findDescentDistanceM = (
  path: readonly PathPoint[],
  heightMm: number,
): number | undefined =>
  findDistanceBelowM(path.slice(maxIndex(path, getHeightMm)), getHeightMm, heightMm);

/** The first interval in which `path` is within `radiusMm` of the line of sight, if there is one. */
export const findPointBlankRange = (
  path: readonly PathPoint[],
  radiusMm: number,
): PointBlankRange | undefined => {
  const nearM = findAscentDistanceM(path, -radiusMm);
  if (nearM === undefined) return undefined;

  const upperExitM = findAscentDistanceM(path, radiusMm);
  if (upperExitM !== undefined) return { nearM, farM: upperExitM, endsAboveZone: true };

  const lowerExitM = findDescentDistanceM(path, -radiusMm);
  return { nearM, farM: lowerExitM ?? path[path.length - 1].distanceM, endsAboveZone: false };
};

export type OptimalZero = {
  /** Relative to the bore angle of the given path. */
  elevationChangeMil: number;
  /** Where the rotated path descends through the line of sight. */
  zeroDistanceM: number;
  range: PointBlankRange;
  path: PathPoint[];
};

/** Keeps the apex inside the zone, although it can lie between two samples. */
const APEX_MARGIN_MM = 0.1;

/** The zero with the longest point-blank range: its apex touches the top of the zone. */
export const findOptimalZero = (
  currentPath: readonly PathPoint[],
  radiusMm: number,
): OptimalZero | undefined => {
  const apexMm = radiusMm - APEX_MARGIN_MM;
  const elevationChangeMil =
    min(currentPath, (point) => (apexMm - point.totalPathMm) / point.distanceM) ?? 0;
  const path = rotatePath(currentPath, elevationChangeMil);

  const zeroDistanceM = findDescentDistanceM(path, 0);
  const range = findPointBlankRange(path, radiusMm);
  return range && zeroDistanceM !== undefined
    ? { elevationChangeMil, zeroDistanceM, range, path }
    : undefined;
};

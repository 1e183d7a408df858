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
  /** Relative to the bore angle of the given paths. */
  elevationChangeMil: number;
  /** Where the rotated `zeroPath` descends through the line of sight. */
  zeroDistanceM: number;
  /** The interval that every given path shares. */
  range: PointBlankRange;
};

/** The rest of the radius is a margin for the error of zeroing and of the muzzle velocity. */
const APEX_RADIUS_FRACTION = 0.9;

/**
 * The zero with the longest point-blank range whose apex stays inside the zone on every path.
 * `zeroPath` is in the air of the zero; `otherPaths` have the same bore angle in other air.
 */
export const findOptimalZero = (
  zeroPath: readonly PathPoint[],
  otherPaths: readonly (readonly PathPoint[])[],
  radiusMm: number,
): OptimalZero | undefined => {
  const paths = [zeroPath, ...otherPaths];
  const apexMm = radiusMm * APEX_RADIUS_FRACTION;
  const elevationChangeMil =
    min(paths.flat(), (point) => (apexMm - point.totalPathMm) / point.distanceM) ?? 0;

  const zeroDistanceM = findDescentDistanceM(rotatePath(zeroPath, elevationChangeMil), 0);
  const ranges = paths.flatMap(
    (path) => findPointBlankRange(rotatePath(path, elevationChangeMil), radiusMm) ?? [],
  );
  if (zeroDistanceM === undefined || ranges.length < paths.length) return undefined;

  const nearM = Math.max(...ranges.map((range) => range.nearM));
  const farM = Math.min(...ranges.map((range) => range.farM));
  return { elevationChangeMil, zeroDistanceM, range: { nearM, farM, endsAboveZone: false } };
};

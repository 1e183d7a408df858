import { findDescentDistanceM, type PathPoint } from "../../../ballistics";

/** The part of `path` up to where it descends through `floorMm`. */
export const clipPath = (path: readonly PathPoint[], floorMm: number): readonly PathPoint[] => {
  const endM = findDescentDistanceM(path, floorMm);
  if (endM === undefined) return path;

  return [
    ...path.filter((point) => point.distanceM < endM),
    { distanceM: endM, totalPathMm: floorMm },
  ];
};

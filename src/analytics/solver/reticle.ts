import { maxIndex } from "d3-array";

import { findDistanceBelowM, type PathPoint } from "../../ballistics";
import { convertValue } from "../../units";
import type { Reticle } from "../../validation";

/** Half of the drawn field of view at 1×: the central part of a typical scope's field. */
const APPARENT_RADIUS_MIL = 120;

type ReticleScale = {
  /** The true angle of a mark over its nominal angle. */
  subtensionRatio: number;
  /** The true angle of one reticle unit. */
  milPerUnit: number;
  /** Reticle units from the centre to the edge of the view. */
  visibleRadius: number;
};

/**
 * A second focal plane scope starts at the power where its marks are true. `defaultMagnification`
 * serves the others, whose hold does not depend on it.
 */
export const selectMagnification = (
  { magnification, focalPlane, calibratedMagnification }: Reticle,
  defaultMagnification: number,
): number =>
  magnification ??
  (focalPlane === "second" && calibratedMagnification
    ? Number(calibratedMagnification)
    : defaultMagnification);

/** `undefined` for a second focal plane reticle without a calibrated magnification. */
export const calculateReticleScale = (
  { unit, focalPlane, calibratedMagnification }: Reticle,
  magnification: number,
): ReticleScale | undefined => {
  if (focalPlane === "second" && calibratedMagnification === undefined) return undefined;

  const subtensionRatio =
    focalPlane === "first" ? 1 : Number(calibratedMagnification) / magnification;
  const milPerUnit = convertValue(subtensionRatio, unit, "MIL");
  return {
    subtensionRatio,
    milPerUnit,
    visibleRadius: APPARENT_RADIUS_MIL / magnification / milPerUnit,
  };
};

const getPathAngleMil = (point: PathPoint): number => point.totalPathMm / point.distanceM;

/** The far distance at which the shot lands `holdoverMil` below the crosshair, if it does. */
export const findHoldoverDistanceM = (
  path: readonly PathPoint[],
  holdoverMil: number,
): number | undefined => {
  const farPath = path.slice(maxIndex(path, getPathAngleMil));
  if (getPathAngleMil(farPath[0]) < -holdoverMil) return undefined;
  return findDistanceBelowM(farPath, getPathAngleMil, -holdoverMil);
};

import type { PhotoAlignment, PhotoPoint } from "../../types";
import { convertQuantity } from "../../units";
import { type Impact, PHOTO_SIZE_UNITS } from "../../validation";
import { measureSeparationMm } from "../load-development/measureGroup";

/** A hole is restored from its impact, so the rounding must survive any correction of the scale. */
const MEASURED_FRACTION_DIGITS = 5;

export const calculateMmPerUnit = ({ scalePoints, knownLength }: PhotoAlignment): number =>
  convertQuantity(knownLength, "mm") / measureSeparationMm(...scalePoints);

export const convertPointToImpact = (point: PhotoPoint, alignment: PhotoAlignment): Impact => {
  const convertOffset = (axis: "x" | "y"): number => {
    const offsetMm = (point[axis] - alignment.aimPoint[axis]) * calculateMmPerUnit(alignment);
    return Number(offsetMm.toFixed(MEASURED_FRACTION_DIGITS));
  };
  return { x: convertOffset("x"), y: convertOffset("y") };
};

export const convertImpactToPoint = ({ x, y }: Impact, alignment: PhotoAlignment): PhotoPoint => {
  const mmPerUnit = calculateMmPerUnit(alignment);
  return { x: alignment.aimPoint.x + x / mmPerUnit, y: alignment.aimPoint.y + y / mmPerUnit };
};

/** A quarter turn clockwise about the centre of the photo. */
export const rotatePoint = ({ x, y }: PhotoPoint): PhotoPoint => ({ x: y, y: -x });

/** In photo units. `aspectRatio` is width over height before the rotation. */
export const calculatePhotoSize = (
  aspectRatio: number,
  quarterTurnCount: number,
): { width: number; height: number } => {
  const uprightRatio = quarterTurnCount % 2 === 0 ? aspectRatio : 1 / aspectRatio;
  return {
    width: PHOTO_SIZE_UNITS * Math.min(1, uprightRatio),
    height: PHOTO_SIZE_UNITS * Math.min(1, 1 / uprightRatio),
  };
};

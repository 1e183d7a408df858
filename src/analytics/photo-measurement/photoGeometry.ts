import type { PhotoAlignment, PhotoPoint, PhotoScale } from "../../types";
import { convertQuantity, roundDecimal } from "../../units";
import { type Impact, PHOTO_SIZE_UNITS } from "../../validation";
import { measureSeparationMm } from "../statistics/measureGroup";
import { applyHomography, type Homography, invertHomography } from "./homography";
import { calculateSheetMmPerUnit, createSheetHomography } from "./sheetGeometry";

/** A hole is restored from its impact, so the rounding must survive any correction of the scale. */
const MEASURED_FRACTION_DIGITS = 5;

/** On a slanted photo this is an average, which serves for drawing and not for measuring. */
export const calculateMmPerUnit = (scale: PhotoScale): number =>
  "sheetCorners" in scale
    ? calculateSheetMmPerUnit(scale)
    : convertQuantity(scale.knownLength, "mm") / measureSeparationMm(...scale.scalePoints);

/** Maps millimetres on the paper to photo units. */
const createPaperHomography = (scale: PhotoScale): Homography => {
  if ("sheetCorners" in scale) return createSheetHomography(scale);

  const unitsPerMm = 1 / calculateMmPerUnit(scale);
  return [unitsPerMm, 0, 0, 0, unitsPerMm, 0, 0, 0, 1];
};

type PhotoConverter = {
  convertPointToImpact: (point: PhotoPoint) => Impact;
  convertImpactToPoint: (impact: Impact) => PhotoPoint;
};

export const createPhotoConverter = (alignment: PhotoAlignment): PhotoConverter => {
  const paperToPhoto = createPaperHomography(alignment);
  const photoToPaper = invertHomography(paperToPhoto);
  const aim = applyHomography(photoToPaper, alignment.aimPoint);

  return {
    convertPointToImpact: (point) => {
      const { x, y } = applyHomography(photoToPaper, point);
      return {
        x: roundDecimal(x - aim.x, MEASURED_FRACTION_DIGITS),
        y: roundDecimal(y - aim.y, MEASURED_FRACTION_DIGITS),
      };
    },
    convertImpactToPoint: ({ x, y }) =>
      applyHomography(paperToPhoto, { x: aim.x + x, y: aim.y + y }),
  };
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

/**
 * In photo units from the centre of the upright photo: `x` to the right and `y` up. A unit is the
 * same fraction of the long side on both axes, so the aspect ratio and the pixel size do not matter.
 */
export type PhotoPoint = { x: number; y: number };

export type PaperLength = { text: string; unit: "mm" | "in" | "cm" };

/** Assumes a photo that was taken square-on. */
type TwoPointScale = {
  scalePoints: [PhotoPoint, PhotoPoint];
  /** The separation of `scalePoints` on the paper. */
  knownLength: PaperLength;
};

/** Corrects the perspective. Both the corners and the sides are in any order. */
export type SheetScale = { sheetCorners: PhotoPoint[]; sheetSides: [PaperLength, PaperLength] };

export type PhotoScale = TwoPointScale | SheetScale;

/** What converts between a point of a photo and an impact. */
export type PhotoAlignment = PhotoScale & {
  /** A weak reference: the photo may have been removed, or left out of a backup. */
  photoName: string;
  /** The clockwise rotation that makes the photo upright. */
  quarterTurnCount: number;
  aimPoint: PhotoPoint;
};

/** `impact` is in mm from the aim point. */
export type LabelledHole = { impact: { x: number; y: number }; label: string; isFlyer: boolean };

/** The marks of one charge or group on its photo. `name` labels the aim point. */
export type MarkedGroup = { alignment: PhotoAlignment; holes: LabelledHole[]; name?: string };

/** One group on a photo. `impacts` are in mm from the aim point, by shot index. */
export type PhotoMeasurement = {
  alignment: PhotoAlignment;
  impacts: ({ x: number; y: number } | undefined)[];
};

/** By group index. A group with an undefined entry stays as it is. */
export type MeasurementChanges = (PhotoMeasurement | undefined)[];

/** The content of a shared picture. It has no venue, position or date. */
export type GroupPicture = {
  holes: LabelledHole[];
  /** Without it, the holes are drawn on the grid. */
  alignment: PhotoAlignment | undefined;
  size: PaperLength;
  /** The unrounded `size`, from which the angle is calculated. */
  sizeMm: number;
  distance: { text: string; unit: "m" | "yd" };
  /** Without called flyers. */
  shotCount: number;
  loadName: string | undefined;
  /** A line under the load, such as its charge and rifle. */
  detail: string | undefined;
};

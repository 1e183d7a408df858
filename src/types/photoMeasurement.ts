/**
 * In photo units from the centre of the upright photo: `x` to the right and `y` up. A unit is the
 * same fraction of the long side on both axes, so the aspect ratio and the pixel size do not matter.
 */
export type PhotoPoint = { x: number; y: number };

/** What converts between a point of a photo and an impact. */
export type PhotoAlignment = {
  /** A weak reference: the photo may have been removed, or left out of a backup. */
  photoName: string;
  /** The clockwise rotation that makes the photo upright. */
  quarterTurnCount: number;
  scalePoints: [PhotoPoint, PhotoPoint];
  /** The separation of `scalePoints` on the paper. */
  knownLength: { text: string; unit: "mm" | "in" | "cm" };
  aimPoint: PhotoPoint;
};

/** One group on a photo. `impacts` are in mm from the aim point, by shot index. */
export type PhotoMeasurement = {
  alignment: PhotoAlignment;
  impacts: ({ x: number; y: number } | undefined)[];
};

/** By group index. A group with an undefined entry stays as it is. */
export type MeasurementChanges = (PhotoMeasurement | undefined)[];

import { minIndex } from "d3-array";

import { convertQuantity, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { FaceDiscipline } from "../../validation";

// Dimensions: ICFRA TR Technical Rules 2024, Annex T/D, and ICFRA F-Class Rules 2023 Rev 2, Annex
// F/B, as transcribed in https://github.com/FREESHOTER/GRT-Reloading-Toolkit (IcfraTables.cs).

/** From the centre outwards. */
export const RING_SCORES = ["V", "5", "4", "3", "2"] as const;

export type TargetFrame = { widthMm: number; heightMm: number };

export type TargetFace = {
  distance: Quantity<DistanceUnit>;
  frame: TargetFrame;
  aimingMarkDiameterMm: number;
  /** To the outer edge of each line, in the order of `RING_SCORES`. */
  ringDiametersMm: readonly number[];
};

const SMALL_FRAME = { widthMm: 1200, heightMm: 1200 };
const MEDIUM_FRAME = { widthMm: 1800, heightMm: 1800 };
const LARGE_FRAME = { widthMm: 2400, heightMm: 1800 };

const createFace = (
  distance: number,
  unit: DistanceUnit,
  frame: TargetFrame,
  aimingMarkDiameterMm: number,
  ringDiametersMm: readonly number[],
): TargetFace => ({
  distance: { text: String(distance), unit },
  frame,
  aimingMarkDiameterMm,
  ringDiametersMm,
});

/** In ascending order of distance. */
export const TARGET_FACES: Record<FaceDiscipline, readonly TargetFace[]> = {
  targetRifle: [
    createFace(300, "yd", SMALL_FRAME, 560, [65, 130, 260, 390, 560]),
    createFace(300, "m", SMALL_FRAME, 600, [70, 140, 280, 420, 600]),
    createFace(400, "yd", MEDIUM_FRAME, 745, [85, 175, 350, 520, 745]),
    createFace(400, "m", MEDIUM_FRAME, 800, [95, 185, 375, 560, 800]),
    createFace(500, "yd", MEDIUM_FRAME, 915, [130, 260, 600, 915, 1320]),
    createFace(500, "m", MEDIUM_FRAME, 1000, [145, 290, 660, 1000, 1320]),
    createFace(600, "yd", MEDIUM_FRAME, 915, [145, 290, 600, 915, 1320]),
    createFace(600, "m", MEDIUM_FRAME, 1000, [160, 320, 660, 1000, 1320]),
    createFace(700, "yd", MEDIUM_FRAME, 1000, [160, 320, 660, 1000, 1320]),
    createFace(700, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    createFace(800, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    createFace(800, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    createFace(900, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    createFace(900, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    createFace(1000, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
  ],
  fClass: [
    createFace(300, "yd", SMALL_FRAME, 560, [32, 65, 130, 260, 390]),
    createFace(300, "m", SMALL_FRAME, 600, [35, 70, 140, 280, 420]),
    createFace(500, "yd", MEDIUM_FRAME, 915, [65, 130, 260, 600, 915]),
    createFace(500, "m", MEDIUM_FRAME, 1000, [72, 145, 290, 660, 1000]),
    createFace(600, "yd", MEDIUM_FRAME, 915, [72, 145, 290, 600, 915]),
    createFace(600, "m", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000]),
    createFace(700, "yd", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000]),
    createFace(700, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    createFace(800, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    createFace(800, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    createFace(900, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    createFace(900, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    createFace(1000, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
  ],
};

export const findNearestFace = (discipline: FaceDiscipline, distanceM: number): TargetFace => {
  const faces = TARGET_FACES[discipline];
  return faces[
    minIndex(faces, (face) => Math.abs(convertQuantity(face.distance, "m") - distanceM))
  ];
};

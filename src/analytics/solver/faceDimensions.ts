import type { Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { FaceDiscipline, ImpactScore } from "../../validation";

// docs/tools.md names the sources of these dimensions.

export type TargetFrame = { widthMm: number; heightMm: number };

export type FaceDimensions = {
  distance: Quantity<DistanceUnit>;
  frame: TargetFrame;
  aimingMarkDiameterMm: number;
  /** To the outer edge of each line, from the centre outwards. */
  ringDiametersMm: readonly number[];
  /** Replaces the value of the discipline. */
  frameScore?: ImpactScore;
  /** Replaces `DEFAULT_GAUGE_DIAMETER_MM`. */
  gaugeDiameterMm?: number;
};

const SMALL_FRAME = { widthMm: 1200, heightMm: 1200 };
const MEDIUM_FRAME = { widthMm: 1800, heightMm: 1800 };
const LARGE_FRAME = { widthMm: 2400, heightMm: 1800 };
const UK_SMALL_FRAME = { widthMm: 1168, heightMm: 1168 };
const UK_MEDIUM_FRAME = { widthMm: 1778, heightMm: 1524 };
const UK_LARGE_FRAME = { widthMm: 2997, heightMm: 1778 };
const US_LARGE_FRAME = { widthMm: 1828.8, heightMm: 1828.8 };
const ISSF_50_M_FRAME = { widthMm: 250, heightMm: 250 };
const ISSF_300_M_FRAME = { widthMm: 1300, heightMm: 1300 };

const LONG_RANGE_DISTANCES_YD = [800, 900, 1000];
const ISSF_50_M_RINGS_MM = [5, 10.4, 26.4, 42.4, 58.4, 74.4, 90.4, 106.4, 122.4, 138.4, 154.4];
const ISSF_300_M_RINGS_MM = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900, 1000];

const defineFace = (
  distance: number,
  unit: DistanceUnit,
  frame: TargetFrame,
  aimingMarkDiameterMm: number,
  ringDiametersMm: readonly number[],
): FaceDimensions => ({
  distance: { text: String(distance), unit },
  frame,
  aimingMarkDiameterMm,
  ringDiametersMm,
});

/** In ascending order of distance. */
export const FACE_DIMENSIONS: Record<FaceDiscipline, readonly FaceDimensions[]> = {
  targetRifle: [
    defineFace(300, "yd", SMALL_FRAME, 560, [65, 130, 260, 390, 560]),
    defineFace(300, "m", SMALL_FRAME, 600, [70, 140, 280, 420, 600]),
    defineFace(400, "yd", MEDIUM_FRAME, 745, [85, 175, 350, 520, 745]),
    defineFace(400, "m", MEDIUM_FRAME, 800, [95, 185, 375, 560, 800]),
    defineFace(500, "yd", MEDIUM_FRAME, 915, [130, 260, 600, 915, 1320]),
    defineFace(500, "m", MEDIUM_FRAME, 1000, [145, 290, 660, 1000, 1320]),
    defineFace(600, "yd", MEDIUM_FRAME, 915, [145, 290, 600, 915, 1320]),
    defineFace(600, "m", MEDIUM_FRAME, 1000, [160, 320, 660, 1000, 1320]),
    defineFace(700, "yd", MEDIUM_FRAME, 1000, [160, 320, 660, 1000, 1320]),
    defineFace(700, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    defineFace(800, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    defineFace(800, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    defineFace(900, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    defineFace(900, "m", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
    defineFace(1000, "yd", LARGE_FRAME, 1120, [255, 510, 815, 1120, 1830]),
  ],
  fClass: [
    defineFace(300, "yd", SMALL_FRAME, 560, [32, 65, 130, 260, 390]),
    defineFace(300, "m", SMALL_FRAME, 600, [35, 70, 140, 280, 420]),
    defineFace(500, "yd", MEDIUM_FRAME, 915, [65, 130, 260, 600, 915]),
    defineFace(500, "m", MEDIUM_FRAME, 1000, [72, 145, 290, 660, 1000]),
    defineFace(600, "yd", MEDIUM_FRAME, 915, [72, 145, 290, 600, 915]),
    defineFace(600, "m", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000]),
    defineFace(700, "yd", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000]),
    defineFace(700, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    defineFace(800, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    defineFace(800, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    defineFace(900, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    defineFace(900, "m", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
    defineFace(1000, "yd", LARGE_FRAME, 1118, [128, 254, 508, 815, 1118]),
  ],
  sixPointFClass: [
    defineFace(300, "yd", SMALL_FRAME, 560, [32, 65, 130, 260, 390, 560]),
    defineFace(300, "m", SMALL_FRAME, 600, [35, 70, 140, 280, 420, 600]),
    defineFace(400, "yd", SMALL_FRAME, 746, [43, 86, 173, 346, 520, 746]),
    defineFace(400, "m", SMALL_FRAME, 800, [46, 93, 186, 373, 560, 800]),
    defineFace(500, "yd", MEDIUM_FRAME, 915, [65, 130, 260, 600, 915, 1320]),
    defineFace(500, "m", MEDIUM_FRAME, 1000, [72, 145, 290, 660, 1000, 1320]),
    defineFace(600, "yd", MEDIUM_FRAME, 915, [72, 145, 290, 600, 915, 1320]),
    defineFace(600, "m", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000, 1320]),
    defineFace(700, "yd", MEDIUM_FRAME, 1000, [80, 160, 320, 660, 1000, 1320]),
    defineFace(700, "m", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
    defineFace(800, "yd", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
    defineFace(800, "m", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
    defineFace(900, "yd", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
    defineFace(900, "m", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
    defineFace(1000, "yd", LARGE_FRAME, 1120, [127, 255, 510, 815, 1120, 1830]),
  ],
  ukTargetRifle: [
    defineFace(300, "yd", UK_SMALL_FRAME, 560, [78, 130, 260, 390, 560]),
    defineFace(400, "yd", UK_SMALL_FRAME, 813, [122, 203, 406, 610, 813]),
    defineFace(500, "yd", UK_MEDIUM_FRAME, 990, [150, 250, 660, 990, 1320]),
    defineFace(600, "yd", UK_MEDIUM_FRAME, 990, [192, 320, 660, 990, 1320]),
    ...LONG_RANGE_DISTANCES_YD.map((distance) =>
      defineFace(distance, "yd", UK_LARGE_FRAME, 1120, [351, 585, 1120, 1830, 2440]),
    ),
  ],
  ukFClass: [
    defineFace(300, "yd", UK_SMALL_FRAME, 305, [38, 76, 152, 229, 305, 381]),
    defineFace(400, "yd", UK_SMALL_FRAME, 406, [51, 102, 203, 305, 406, 508]),
    defineFace(500, "yd", UK_MEDIUM_FRAME, 508, [64, 127, 254, 381, 508, 635]),
    defineFace(600, "yd", UK_MEDIUM_FRAME, 610, [76, 152, 305, 457, 610, 762]),
    ...LONG_RANGE_DISTANCES_YD.map((distance) =>
      defineFace(distance, "yd", UK_LARGE_FRAME, 1120, [128, 255, 510, 815, 1120, 1830]),
    ),
  ],
  // MR-63, MR-65, MR-1 and LR.
  usHighPower: [
    defineFace(
      300,
      "yd",
      SMALL_FRAME,
      453.39,
      [72.39, 148.59, 224.79, 300.99, 453.39, 605.79, 758.19],
    ),
    defineFace(500, "yd", MEDIUM_FRAME, 762, [127, 254, 381, 508, 635, 762, 914.4]),
    defineFace(600, "yd", MEDIUM_FRAME, 914.4, [152.4, 304.8, 457.2, 609.6, 914.4, 1219.2, 1524]),
    ...LONG_RANGE_DISTANCES_YD.map((distance) => ({
      ...defineFace(distance, "yd", US_LARGE_FRAME, 1117.6, [254, 508, 762, 1117.6, 1524]),
      frameScore: "6" as const,
    })),
  ],
  // MR-63FC, MR-65FC, MR-1FC and LR-FC.
  usFClass: [
    defineFace(
      300,
      "yd",
      SMALL_FRAME,
      453.39,
      [36.068, 72.39, 148.59, 224.79, 300.99, 453.39, 605.79],
    ),
    defineFace(500, "yd", MEDIUM_FRAME, 762, [63.5, 127, 254, 381, 508, 635, 762]),
    defineFace(600, "yd", MEDIUM_FRAME, 914.4, [76.2, 152.4, 304.8, 457.2, 609.6, 914.4, 1219.2]),
    ...LONG_RANGE_DISTANCES_YD.map((distance) => ({
      ...defineFace(distance, "yd", US_LARGE_FRAME, 1117.6, [127, 254, 508, 762, 1117.6, 1524]),
      frameScore: "5" as const,
    })),
  ],
  issfRifle: [
    { ...defineFace(50, "m", ISSF_50_M_FRAME, 112.4, ISSF_50_M_RINGS_MM), gaugeDiameterMm: 5.6 },
    { ...defineFace(300, "m", ISSF_300_M_FRAME, 600, ISSF_300_M_RINGS_MM), gaugeDiameterMm: 8 },
  ],
};

import type { PhotoAlignment, PhotoPoint } from "../../src/types";
import { PHOTO_SIZE_UNITS, type SessionGroup } from "../../src/validation";

export const OCW_SHEET_PHOTO_NAME = "sample-ocw-sheet.png";
export const SESSION_PHOTO_NAME = "session-target-1.png";

const OCW_SHEET_SIZE_MM = 300;
const TARGET_SIZE_MM = 200;

/** `xMm` and `yMm` are from the centre of a photo whose long side shows `sizeMm`. */
const createPoint = (xMm: number, yMm: number, sizeMm: number): PhotoPoint => ({
  x: (xMm * PHOTO_SIZE_UNITS) / sizeMm,
  y: (yMm * PHOTO_SIZE_UNITS) / sizeMm,
});

/** The scale is six grid cells, 50 mm above the centre. */
const createAlignment = (
  photoName: string,
  sizeMm: number,
  [aimXMm, aimYMm]: [number, number],
): PhotoAlignment => ({
  photoName,
  quarterTurnCount: 0,
  scalePoints: [createPoint(-75, 50, sizeMm), createPoint(75, 50, sizeMm)],
  knownLength: { text: "150", unit: "mm" },
  aimPoint: createPoint(aimXMm, aimYMm, sizeMm),
});

/** The sheet has three aim points in each row. */
export const createOcwSheetAlignment = (chargeIndex: number): PhotoAlignment =>
  createAlignment(OCW_SHEET_PHOTO_NAME, OCW_SHEET_SIZE_MM, [
    75 * ((chargeIndex % 3) - 1),
    100 * (1 - Math.floor(chargeIndex / 3)),
  ]);

/** The holes of `TARGET_PHOTO_BASE64`. */
export const MEASURED_SESSION_GROUP: SessionGroup = {
  distance: { text: "100", unit: "m" },
  shotCount: 3,
  size: { text: "21.5", unit: "mm" },
  photoMeasurement: {
    alignment: createAlignment(SESSION_PHOTO_NAME, TARGET_SIZE_MM, [0, 0]),
    impacts: [
      { x: -7, y: 25 },
      { x: 12, y: 17 },
      { x: 4, y: 6.5 },
    ],
  },
};

export const FACE_DISCIPLINES = [
  "targetRifle",
  "fClass",
  "sixPointFClass",
  "ukTargetRifle",
  "ukFClass",
  "usHighPower",
  "usFClass",
  "issfRifle",
] as const;
export type FaceDiscipline = (typeof FACE_DISCIPLINES)[number];

const POINT_SCORES = ["10", "9", "8", "7", "6", "5", "4", "3", "2", "1", "0"] as const;

/** "V" and "X" are the central ring of a face, and "0" is a miss. */
export const IMPACT_SCORES = ["V", "X", ...POINT_SCORES] as const;
export type ImpactScore = (typeof IMPACT_SCORES)[number];

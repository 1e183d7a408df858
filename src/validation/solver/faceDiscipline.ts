export const FACE_DISCIPLINES = ["targetRifle", "fClass"] as const;
export type FaceDiscipline = (typeof FACE_DISCIPLINES)[number];

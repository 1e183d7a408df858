/** A position or offset in the plane of the target. Positive is right and up. */
export type TargetPoint = { xMm: number; yMm: number };

export const TARGET_CENTRE: TargetPoint = { xMm: 0, yMm: 0 };

/** Sectors of 45°, anticlockwise from the positive x axis. */
const OCTANTS = [
  "right",
  "highRight",
  "high",
  "highLeft",
  "left",
  "lowLeft",
  "low",
  "lowRight",
] as const;

export type Octant = (typeof OCTANTS)[number];

export const findOctant = ({ xMm, yMm }: TargetPoint): Octant => {
  "worklet";
  const signedIndex = Math.round(Math.atan2(yMm, xMm) / (Math.PI / 4));
  return OCTANTS[(signedIndex + OCTANTS.length) % OCTANTS.length];
};

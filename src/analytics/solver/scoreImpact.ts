import { RING_SCORES, type TargetFace } from "./targetFaces";
import type { TargetPoint } from "./targetPoint";

/** "1" is a hit on the frame outside the rings, and "0" is a miss. */
export type ImpactScore = (typeof RING_SCORES)[number] | "1" | "0";

/** A hole that touches a line takes the higher score. */
export const scoreImpact = (
  { xMm, yMm }: TargetPoint,
  { frame, ringDiametersMm }: TargetFace,
  holeDiameterMm: number,
): ImpactScore => {
  "worklet";
  const isTouching = (offsetMm: number, sizeMm: number): boolean =>
    Math.abs(offsetMm) <= (sizeMm + holeDiameterMm) / 2;

  if (!isTouching(xMm, frame.widthMm) || !isTouching(yMm, frame.heightMm)) return "0";

  const radiusMm = Math.hypot(xMm, yMm);
  const ringIndex = ringDiametersMm.findIndex((diameterMm) => isTouching(radiusMm, diameterMm));
  return ringIndex === -1 ? "1" : RING_SCORES[ringIndex];
};

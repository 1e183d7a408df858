import type { ImpactScore } from "../../validation";
import type { TargetFace } from "./targetFaces";
import type { TargetPoint } from "./targetPoint";

/** A hole that touches a line takes the higher score. */
export const scoreImpact = (
  { xMm, yMm }: TargetPoint,
  { frame, rings, frameScore }: TargetFace,
  holeDiameterMm: number,
): ImpactScore => {
  "worklet";
  const isTouching = (offsetMm: number, sizeMm: number): boolean =>
    Math.abs(offsetMm) <= (sizeMm + holeDiameterMm) / 2;

  if (!isTouching(xMm, frame.widthMm) || !isTouching(yMm, frame.heightMm)) return "0";

  const radiusMm = Math.hypot(xMm, yMm);
  return rings.find(({ diameterMm }) => isTouching(radiusMm, diameterMm))?.score ?? frameScore;
};

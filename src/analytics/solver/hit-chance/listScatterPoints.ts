import { range } from "d3-array";

import type { HitTarget, ImpactCovariance } from "../../../ballistics";

const POINT_COUNT = 200;

/** A fixed standard normal sample: evenly spaced quantiles of the radius, at irregular angles. */
const STANDARD_POINTS = range(POINT_COUNT).map((index) => {
  const radius = Math.sqrt(-2 * Math.log((index + 0.5) / POINT_COUNT));
  const angleRad = 2 * Math.PI * Math.SQRT2 * index ** 2;
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
});

/** From the centre of the target, to the right and up. */
export type ScatterPoint = { xMm: number; yMm: number; isHit: boolean };

const isOnTarget = (xMm: number, yMm: number, target: HitTarget): boolean =>
  target.shape === "circle"
    ? Math.hypot(xMm, yMm) <= target.diameterMm / 2
    : Math.abs(xMm) <= target.widthMm / 2 && Math.abs(yMm) <= target.heightMm / 2;

/** Representative impacts for a drawing. Equal arguments give equal points. */
export const listScatterPoints = (
  { xx, yy, xy }: ImpactCovariance,
  target: HitTarget,
): ScatterPoint[] =>
  STANDARD_POINTS.map(({ x, y }) => {
    const xMm = x * Math.sqrt(xx);
    const yMm = (xMm * xy) / xx + y * Math.sqrt(yy - xy ** 2 / xx);
    return { xMm, yMm, isHit: isOnTarget(xMm, yMm, target) };
  });

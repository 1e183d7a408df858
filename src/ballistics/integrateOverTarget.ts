import { range, sum } from "d3-array";
import { normal } from "jstat";

import type { ImpactCovariance } from "./impactErrors";

export type HitTarget =
  | { shape: "circle"; diameterMm: number }
  | { shape: "rectangle"; widthMm: number; heightMm: number };

const NODE_COUNT = 16;
const NODE_STEP_RAD = Math.PI / 2 / NODE_COUNT;
const MAXIMUM_Z_SCORE = 5;

/** The midpoint rule on [0, 1] after the substitution x = sin θ, which smooths a circle's edge. */
const NODES = range(NODE_COUNT).map((index) => {
  const angleRad = (index + 0.5) * NODE_STEP_RAD;
  return { position: Math.sin(angleRad), weight: Math.cos(angleRad) * NODE_STEP_RAD };
});

/** The integral over ±`limitMm` of a centred normal density times the even `getProbability`. */
const integrateNormal = (
  limitMm: number,
  deviationMm: number,
  getProbability: (offsetMm: number) => number,
): number => {
  const spanMm = Math.min(limitMm, MAXIMUM_Z_SCORE * deviationMm);
  return sum(NODES, ({ position, weight }) => {
    const offsetMm = position * spanMm;
    return 2 * weight * spanMm * normal.pdf(offsetMm, 0, deviationMm) * getProbability(offsetMm);
  });
};

/** A circle is the same in the principal axes of the covariance, where the errors are independent. */
const integrateOverCircle = ({ xx, yy, xy }: ImpactCovariance, radiusMm: number): number => {
  const meanVariance = (xx + yy) / 2;
  const halfDifference = Math.hypot((xx - yy) / 2, xy);
  const majorDeviationMm = Math.sqrt(meanVariance + halfDifference);
  const minorDeviationMm = Math.sqrt(meanVariance - halfDifference);

  return integrateNormal(radiusMm, majorDeviationMm, (offsetMm) => {
    const halfChordMm = Math.sqrt(radiusMm ** 2 - offsetMm ** 2);
    return 2 * normal.cdf(halfChordMm, 0, minorDeviationMm) - 1;
  });
};

const integrateOverRectangle = (
  { xx, yy, xy }: ImpactCovariance,
  halfWidthMm: number,
  halfHeightMm: number,
): number => {
  // Along the axis with more misses, the integrand is smooth at any correlation.
  if (halfHeightMm ** 2 / yy < halfWidthMm ** 2 / xx) {
    return integrateOverRectangle({ xx: yy, yy: xx, xy }, halfHeightMm, halfWidthMm);
  }

  const slope = xy / xx;
  const conditionalDeviationMm = Math.sqrt(yy - slope * xy);
  return integrateNormal(
    halfWidthMm,
    Math.sqrt(xx),
    (xMm) =>
      normal.cdf(halfHeightMm, slope * xMm, conditionalDeviationMm) -
      normal.cdf(-halfHeightMm, slope * xMm, conditionalDeviationMm),
  );
};

/** The probability that a normal impact, centred on `target`, lies within it. */
export const integrateOverTarget = (covariance: ImpactCovariance, target: HitTarget): number =>
  Math.min(
    1,
    target.shape === "circle"
      ? integrateOverCircle(covariance, target.diameterMm / 2)
      : integrateOverRectangle(covariance, target.widthMm / 2, target.heightMm / 2),
  );

import { studentt } from "jstat";

import { poolVariance, splitAxes } from "./poolVariance";
import type { Point } from "./types";

const UPPER_PROBABILITY = 0.975;

/**
 * The mean extreme spread of a circular normal group of 2 to 10 shots, in standard deviations of
 * one axis (Taylor and Grubbs, 1975).
 */
const EXTREME_SPREAD_FACTORS = [1.77, 2.41, 2.79, 3.07, 3.28, 3.44, 3.58, 3.71, 3.81];

/** Both axes are taken to have the same variance. */
const countDegreesOfFreedom = (shotCount: number): number => 2 * (shotCount - 1);

const calculateMargin = (sigma: number, shotCount: number): number =>
  (studentt.inv(UPPER_PROBABILITY, countDegreesOfFreedom(shotCount)) * sigma) /
  Math.sqrt(shotCount);

/** Half of the 95% interval of the centre on either axis. `undefined` for fewer than two `impacts`. */
export const calculateCentreMargin = (impacts: readonly Point[]): number | undefined => {
  if (impacts.length < 2) return undefined;

  const { variance } = poolVariance(splitAxes(impacts));
  return calculateMargin(Math.sqrt(variance), impacts.length);
};

/** Approximates `calculateCentreMargin` for a group of 2 to 10 shots of which only the size is known. */
export const estimateCentreMargin = (extremeSpread: number, shotCount: number): number =>
  calculateMargin(extremeSpread / EXTREME_SPREAD_FACTORS[shotCount - 2], shotCount);

import { calculateMeanRadius } from "./calculateMeanRadius";
import { createScaleInterval } from "./createScaleInterval";
import { poolVariance, splitAxes } from "./poolVariance";
import type { IntervalEstimate, Point } from "./types";

/**
 * The Rayleigh estimate of the mean radius about the true centre, which the measured mean radius
 * of a small group understates. `undefined` for fewer than two `impacts`.
 */
export const estimateMeanRadius = (impacts: readonly Point[]): IntervalEstimate | undefined => {
  if (impacts.length < 2) return undefined;

  const { variance, degreesOfFreedom } = poolVariance(splitAxes(impacts));
  const meanRadius = calculateMeanRadius(Math.sqrt(variance), degreesOfFreedom);
  return createScaleInterval(meanRadius, degreesOfFreedom);
};

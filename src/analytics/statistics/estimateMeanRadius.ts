import { gammaln } from "jstat";

import { createScaleInterval } from "./createScaleInterval";
import { poolVariance, splitAxes } from "./poolVariance";
import type { IntervalEstimate, Point } from "./types";

const MEAN_RADIUS_PER_SIGMA = Math.sqrt(Math.PI / 2);

/** The c4 factor: the expected ratio of the root of an unbiased variance to the true sigma. */
const calculateBiasFactor = (degreesOfFreedom: number): number =>
  Math.sqrt(2 / degreesOfFreedom) *
  Math.exp(gammaln((degreesOfFreedom + 1) / 2) - gammaln(degreesOfFreedom / 2));

/**
 * The Rayleigh estimate of the mean radius about the true centre, which the measured mean radius
 * of a small group understates. `undefined` for fewer than two `impacts`.
 */
export const estimateMeanRadius = (impacts: readonly Point[]): IntervalEstimate | undefined => {
  if (impacts.length < 2) return undefined;

  const { variance, degreesOfFreedom } = poolVariance(splitAxes(impacts));
  const sigma = Math.sqrt(variance) / calculateBiasFactor(degreesOfFreedom);
  return createScaleInterval(sigma * MEAN_RADIUS_PER_SIGMA, degreesOfFreedom);
};

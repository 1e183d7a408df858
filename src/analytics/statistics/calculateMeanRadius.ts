import { gammaln } from "jstat";

const MEAN_RADIUS_PER_SIGMA = Math.sqrt(Math.PI / 2);

/** The c4 factor: the expected ratio of the root of an unbiased variance to the true sigma. */
const calculateBiasFactor = (degreesOfFreedom: number): number =>
  Math.sqrt(2 / degreesOfFreedom) *
  Math.exp(gammaln((degreesOfFreedom + 1) / 2) - gammaln(degreesOfFreedom / 2));

/** The Rayleigh mean radius, from the sample standard deviation on one axis. */
export const calculateMeanRadius = (standardDeviation: number, degreesOfFreedom: number): number =>
  (MEAN_RADIUS_PER_SIGMA * standardDeviation) / calculateBiasFactor(degreesOfFreedom);

import { centralF, normal } from "jstat";

import { poolVariance } from "./poolVariance";
import type { Sample } from "./types";

/** Groups and velocities at 2.5% each give a false-positive rate of at most 5%. */
const SIGNIFICANCE_LEVEL = 0.025;
/** The probability that `requiredShotCount` shots prove a true ratio equal to the measured one. */
const STATISTICAL_POWER = 0.8;

type VarianceComparison = {
  isProven: boolean;
  /** The total for each sample. Infinite for equal variances, and absent if either is zero. */
  requiredShotCount?: number;
};

const hasSpread = (sample: Sample): boolean =>
  sample.some((values) => values.some((value) => value !== values[0]));

/** The log of an F ratio is nearly normal, with a variance of 4 / (degrees of freedom − 1). */
const estimateRequiredShotCount = (
  varianceRatio: number,
  tailProbability: number,
  axisCount: number,
): number => {
  const zScore = normal.inv(1 - tailProbability, 0, 1) + normal.inv(STATISTICAL_POWER, 0, 1);
  const degreesOfFreedom = 1 + ((2 * zScore) / Math.log(varianceRatio)) ** 2;
  return Math.ceil(degreesOfFreedom / axisCount) + 1;
};

/**
 * Whether `narrowSample` has a smaller true variance than `wideSample`: an F-test with a Bonferroni
 * correction for `pairCount` pairs. It is two-sided, because the shots decide which is the narrow one.
 */
export const compareVariances = (
  narrowSample: Sample,
  wideSample: Sample,
  pairCount: number,
): VarianceComparison => {
  // Identical readings show the resolution of the instrument, not a true variance of zero.
  if (!hasSpread(narrowSample) || !hasSpread(wideSample)) return { isProven: false };

  const [narrow, wide] = [narrowSample, wideSample].map(poolVariance);
  const varianceRatio = wide.variance / narrow.variance;
  const tailProbability = SIGNIFICANCE_LEVEL / pairCount / 2;
  const pValue = 1 - centralF.cdf(varianceRatio, wide.degreesOfFreedom, narrow.degreesOfFreedom);
  return {
    isProven: pValue < tailProbability,
    requiredShotCount: estimateRequiredShotCount(
      varianceRatio,
      tailProbability,
      narrowSample.length,
    ),
  };
};

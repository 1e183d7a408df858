import { chisquare } from "jstat";

import type { IntervalEstimate } from "./types";

const TAIL_PROBABILITY = 0.05;

/** The quantiles are found by iteration, and the charges of a test share few sample sizes. */
const limitFactorCache = new Map<number, number[]>();

const calculateLimitFactors = (degreesOfFreedom: number): number[] =>
  [1 - TAIL_PROBABILITY, TAIL_PROBABILITY].map((probability) =>
    Math.sqrt(degreesOfFreedom / chisquare.inv(probability, degreesOfFreedom)),
  );

/** The 90% interval of a scale estimate `value` whose square is chi-square distributed. */
export const createScaleInterval = (value: number, degreesOfFreedom: number): IntervalEstimate => {
  const factors = limitFactorCache.get(degreesOfFreedom) ?? calculateLimitFactors(degreesOfFreedom);
  limitFactorCache.set(degreesOfFreedom, factors);

  const [lower, upper] = factors.map((factor) => value * factor);
  return { value, lower, upper };
};

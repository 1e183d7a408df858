import { studentt } from "jstat";

import { estimateVarianceFromSize, type VarianceEstimate } from "./estimateVarianceFromSize";
import { poolVariance, splitAxes } from "./poolVariance";
import type { Point } from "./types";

const UPPER_PROBABILITY = 0.975;

const calculateMargin = (
  { variance, degreesOfFreedom }: VarianceEstimate,
  shotCount: number,
): number => studentt.inv(UPPER_PROBABILITY, degreesOfFreedom) * Math.sqrt(variance / shotCount);

/** Half of the 95% interval of the centre on either axis. `undefined` for fewer than two `impacts`. */
export const calculateCentreMargin = (impacts: readonly Point[]): number | undefined =>
  impacts.length < 2
    ? undefined
    : calculateMargin(poolVariance(splitAxes(impacts)), impacts.length);

/** Approximates `calculateCentreMargin` for a group of which only the size is known. */
export const estimateCentreMargin = (groupSize: number, shotCount: number): number =>
  calculateMargin(estimateVarianceFromSize(groupSize, shotCount), shotCount);

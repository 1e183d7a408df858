import { studentt } from "jstat";

import { estimateVarianceFromSize } from "./estimateVarianceFromSize";
import { poolVariance, splitAxes } from "./poolVariance";
import type { Point, VarianceEstimate } from "./types";

const CENTRE_CONFIDENCE_LEVEL = 0.95;

/** Half of the Student's t interval of the mean of `shotCount` values. */
export const calculateMeanMargin = (
  { variance, degreesOfFreedom }: VarianceEstimate,
  shotCount: number,
  confidenceLevel: number,
): number =>
  studentt.inv((1 + confidenceLevel) / 2, degreesOfFreedom) * Math.sqrt(variance / shotCount);

/** Half of the 95% interval of the centre on either axis. `undefined` for fewer than two `impacts`. */
export const calculateCentreMargin = (impacts: readonly Point[]): number | undefined =>
  impacts.length < 2
    ? undefined
    : calculateMeanMargin(
        poolVariance(splitAxes(impacts)),
        impacts.length,
        CENTRE_CONFIDENCE_LEVEL,
      );

/** Approximates `calculateCentreMargin` for a group of which only the size is known. */
export const estimateCentreMargin = (groupSize: number, shotCount: number): number =>
  calculateMeanMargin(
    estimateVarianceFromSize(groupSize, shotCount),
    shotCount,
    CENTRE_CONFIDENCE_LEVEL,
  );

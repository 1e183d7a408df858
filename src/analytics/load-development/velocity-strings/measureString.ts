import { sum } from "d3-array";

import type { VelocityString } from "../../../validation";
import { estimateStandardDeviation, type IntervalEstimate } from "../../statistics";
import { calculateMeanMargin } from "../../statistics/meanMargin";
import { poolVariance } from "../../statistics/poolVariance";
import { listCountedVelocitiesMps } from "./listCountedVelocitiesMps";

const CONFIDENCE_LEVEL = 0.9;

export type StringMeasurement = {
  readingCount: number;
  meanMps: number;
  /** Half the width of the mean's 90% confidence interval. */
  meanMarginMps: number;
  standardDeviationMps: IntervalEstimate;
  extremeSpreadMps: number;
};

export const measureString = (
  velocityString: Pick<VelocityString, "readings">,
): StringMeasurement => {
  const velocitiesMps = listCountedVelocitiesMps(velocityString);
  const readingCount = velocitiesMps.length;
  const standardDeviationMps = estimateStandardDeviation(velocitiesMps);
  if (!standardDeviationMps) {
    throw new RangeError(`velocityString needs at least 2 counted readings, got ${readingCount}`);
  }

  return {
    readingCount,
    meanMps: sum(velocitiesMps) / readingCount,
    meanMarginMps: calculateMeanMargin(
      poolVariance([velocitiesMps]),
      readingCount,
      CONFIDENCE_LEVEL,
    ),
    standardDeviationMps,
    extremeSpreadMps: Math.max(...velocitiesMps) - Math.min(...velocitiesMps),
  };
};

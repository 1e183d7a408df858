import { sum } from "d3-array";
import { studentt } from "jstat";

import type { VelocityString } from "../../../validation";
import { estimateStandardDeviation, type IntervalEstimate } from "../../statistics";
import { listCountedVelocitiesMps } from "./listCountedVelocitiesMps";

/** The upper limit of a two-sided 90% interval. */
const INTERVAL_PROBABILITY = 0.95;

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

  const standardErrorMps = standardDeviationMps.value / Math.sqrt(readingCount);
  return {
    readingCount,
    meanMps: sum(velocitiesMps) / readingCount,
    meanMarginMps: studentt.inv(INTERVAL_PROBABILITY, readingCount - 1) * standardErrorMps,
    standardDeviationMps,
    extremeSpreadMps: Math.max(...velocitiesMps) - Math.min(...velocitiesMps),
  };
};

import { deviation } from "d3-array";

import { createScaleInterval } from "./createScaleInterval";
import type { IntervalEstimate } from "./types";

/** The sample (n − 1) standard deviation. `undefined` for fewer than two `values`. */
export const estimateStandardDeviation = (
  values: readonly number[],
): IntervalEstimate | undefined => {
  const standardDeviation = deviation(values);
  if (standardDeviation === undefined) return undefined;
  return createScaleInterval(standardDeviation, values.length - 1);
};

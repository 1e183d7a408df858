import { sum } from "d3-array";
import { sumsqerr } from "jstat";

import type { Point, Sample, VarianceEstimate } from "./types";

export const splitAxes = (points: readonly Point[]): Sample => [
  points.map(({ x }) => x),
  points.map(({ y }) => y),
];

/** The unbiased variance of one axis, pooled over the axes. `sample` needs two shots. */
export const poolVariance = (sample: Sample): VarianceEstimate => {
  const degreesOfFreedom = sum(sample, (values) => values.length - 1);
  return {
    variance: sum(sample, (values) => sumsqerr(values)) / degreesOfFreedom,
    degreesOfFreedom,
  };
};

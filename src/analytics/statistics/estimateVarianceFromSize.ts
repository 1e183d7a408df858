import { scaleLinear } from "d3-scale";

import type { VarianceEstimate } from "./types";

// From a simulation of circular normal groups with a variance of 1 on each axis. The degrees of
// freedom are those of the chi-square distribution with the same mean and variance.
const SHOT_COUNTS = [2, 3, 4, 5, 6, 8, 10, 15, 20, 30, 50, 100];
const MEAN_SQUARED_SIZES = [
  4, 6.6, 8.55, 10.08, 11.38, 13.43, 15.07, 18.1, 20.25, 23.4, 27.4, 32.6,
];
const DEGREES_OF_FREEDOM = [2, 3.8, 5.4, 6.9, 8.2, 10.8, 13, 17.7, 21.5, 27.6, 37, 51.5];

const getMeanSquaredSize = scaleLinear(SHOT_COUNTS, MEAN_SQUARED_SIZES);
const getDegreesOfFreedom = scaleLinear(SHOT_COUNTS, DEGREES_OF_FREEDOM);

/** The variance on one axis of a group whose widest pair of impacts is `size` apart. */
export const estimateVarianceFromSize = (size: number, shotCount: number): VarianceEstimate => ({
  variance: size ** 2 / getMeanSquaredSize(shotCount),
  degreesOfFreedom: getDegreesOfFreedom(shotCount),
});

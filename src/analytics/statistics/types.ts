export type Point = { x: number; y: number };

/** An estimate and the limits of its 90% confidence interval, in the unit of the sample. */
export type IntervalEstimate = { value: number; lower: number; upper: number };

export type VarianceEstimate = { variance: number; degreesOfFreedom: number };

/** The values of the same shots on each axis: x and y for impacts, and one axis for velocities. */
export type Sample = readonly number[][];

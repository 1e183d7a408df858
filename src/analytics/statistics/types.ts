export type Point = { x: number; y: number };

/** An estimate and the limits of its 90% confidence interval, in the unit of the sample. */
export type IntervalEstimate = { value: number; lower: number; upper: number };

export * from "./assessCentreMovement";
export * from "./calculateMedian";
export * from "./compareVariances";
export * from "./estimateMeanRadius";
export * from "./estimateStandardDeviation";
export * from "./measureGroup";
export { splitAxes } from "./poolVariance";
export type { IntervalEstimate, Sample } from "./types";

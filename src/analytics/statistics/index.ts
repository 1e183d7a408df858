export * from "./assessCentreMovement";
export * from "./compareVariances";
export * from "./estimateMeanRadius";
export * from "./estimateStandardDeviation";
export { splitAxes } from "./poolVariance";
export type { IntervalEstimate, Sample } from "./types";

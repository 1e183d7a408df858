export * from "./assessCentreMovement";
export * from "./estimateMeanRadius";
export * from "./estimateStandardDeviation";
export type { IntervalEstimate } from "./types";

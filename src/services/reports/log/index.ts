export * from "./createSeasonReport";
export * from "./describeCull";
export * from "./describeOutcomes";
export * from "./formatCoordinates";

export * from "./createChartGeometry";
export * from "./shapePaths";

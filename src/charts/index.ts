export * from "./createChartGeometry";

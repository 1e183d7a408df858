export * from "./calculateMedian";
export * from "./importDefaults";
export * from "./planImport";
export * from "./readings";

export * from "./createGroupPlots";
export * from "./createIntervalPlot";

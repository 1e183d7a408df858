export * from "./parseSolverDraft";
export * from "./rules";
export * from "./solverDraft";
export * from "./solverInput";
export * from "./stationPressure";

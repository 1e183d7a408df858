export * from "./calculateHoldover";
export * from "./solveStage";
export * from "./windBracket";

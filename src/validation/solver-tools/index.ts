export * from "./correctionSettings";
export * from "./huntingLimits";
export * from "./rules";
export * from "./solverToolsPreferences";
export * from "./truingDraft";

export * from "./solverToolsPreferences";

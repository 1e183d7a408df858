export * from "./importDefaults";
export * from "./planImport";
export * from "./readings";

export * from "./profiles";
export * from "./load-development";
export * from "./log";
export * from "./solver-tools";
export * from "./statistics";
export * from "./tools";

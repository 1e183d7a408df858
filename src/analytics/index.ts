export * from "./profiles";
export * from "./chronograph";
export * from "./load-development";
export * from "./log";
export * from "./solver-tools";
export * from "./statistics";
export * from "./tools";

export * from "./chronograph";
export * from "./load-development";
export * from "./log";
export * from "./photo-measurement";
export * from "./profiles";
export * from "./solver-tools";
export * from "./statistics";
export * from "./tools";

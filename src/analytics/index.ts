export * from "./load-development";
export * from "./log";
export * from "./photo-measurement";
export * from "./rifles";
export * from "./solver";
export * from "./statistics";
export * from "./tools";
export * from "./velocity-strings";

export * from "./fields";
export * from "./load-development";
export * from "./log";
export * from "./preferences";
export * from "./rifles";
export * from "./solver";
export * from "./stages";
export * from "./tools";

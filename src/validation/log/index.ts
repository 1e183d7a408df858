export * from "./coordinates";
export * from "./fieldEntry";
export * from "./rules";
export * from "./shootingSession";
export * from "./venue";

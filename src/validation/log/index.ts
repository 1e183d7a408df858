export * from "./fieldEntry";
export * from "./shootingSession";
export * from "./venue";

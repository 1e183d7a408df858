export * from "./velocityString";

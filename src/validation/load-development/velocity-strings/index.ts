export * from "./loadUpdate";
export * from "./readingEntry";
export * from "./velocityString";
export * from "./velocityStringForm";

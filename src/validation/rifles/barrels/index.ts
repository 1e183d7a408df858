export * from "./barrel";
export * from "./cleaning";

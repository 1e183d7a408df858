export * from "./parseSightSetting";
export * from "./rules";
export * from "./scoredString";
export * from "./stringForm";

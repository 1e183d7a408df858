export * from "./createScoreCard";
export * from "./createSettingGraph";
export * from "./describeString";

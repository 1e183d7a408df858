export * from "./converterRules";
export * from "./windSpeedRange";

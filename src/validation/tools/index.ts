export * from "./converterRules";
export * from "./faceDiscipline";
export * from "./windSpeedRange";

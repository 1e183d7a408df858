export * from "./rebaseBearings";
export * from "./rules";
export * from "./stage";
export * from "./stageForm";

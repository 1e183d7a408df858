export * from "./createCopyName";
export * from "./formFields";
export * from "./numberRule";
export * from "./parseField";
export * from "./recordFields";
export * from "./unitSettings";

export * from "./createCopyName";
export * from "./formFields";
export * from "./numberRule";
export * from "./parseField";
export * from "./parseQuantity";
export * from "./recordFields";
export * from "./sidedQuantity";
export * from "./unitSettings";

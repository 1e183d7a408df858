export * from "./createBoxLabel";
export * from "./createBoxLabelReport";
export * from "./describeRecipe";

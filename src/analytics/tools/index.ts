export * from "./calculateWindGrid";
export * from "./formatConversion";
export * from "./listWindGridAxes";
export * from "./scoreImpact";
export * from "./shotModel";
export * from "./targetFaces";
export * from "./targetPoint";

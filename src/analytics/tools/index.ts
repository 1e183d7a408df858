export * from "./calculateWindGrid";
export * from "./listWindGridAxes";

export * from "./createFileName";
export * from "./html";
export * from "./load-test/createLoadTestReport";
export * from "./range-card/createRangeCardReport";
export * from "./renderDocument";
export * from "./sharePdf";

export * from "./createFileName";
export * from "./html";
export * from "./renderDocument";
export * from "./sharePdf";

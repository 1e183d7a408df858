export * from "./dateText";
export { hasSignature } from "./hasSignature";
export { DEVICE_EXPORT_LIMITS, MAXIMUM_CSV_ROW_COUNT, MAXIMUM_TABLE_FILE_BYTES } from "./limits";
export * from "./readTableBytes";
export { readTableFile } from "./readTableFile";
export * from "./RefusedFileError";
export { TableFileError } from "./TableFileError";
export type { Row, Sheet, TableFormat } from "./types";

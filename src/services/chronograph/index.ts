export { ChronographFileError } from "./ChronographFileError";
export { MAXIMUM_CHRONOGRAPH_FILE_BYTES } from "./limits";
export { assertChronographFileSize, parseChronographFile } from "./parseChronographFile";
export type { ChronographFile, ChronographSeries } from "./types";

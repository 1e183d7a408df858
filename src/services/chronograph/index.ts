export { ChronographFileError } from "./ChronographFileError";
export { parseChronographFile } from "./parseChronographFile";
export type { ChronographFile, ChronographSeries } from "./types";

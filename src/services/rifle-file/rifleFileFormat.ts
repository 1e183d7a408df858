export const RIFLE_FILE_FORMAT_NAME = "boreline-rifle";

/** Raise it when an older app would misread a file, such as by dropping a value that moves the impact. */
export const RIFLE_FILE_VERSION = 1;

/** Room for about 250 loads with their recipes. */
export const MAXIMUM_RIFLE_FILE_BYTE_COUNT = 250_000;

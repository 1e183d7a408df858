import { CONTENT_NAMES } from "../storage";

export const BACKUP_FORMAT_NAME = "boreline-backup";
export const BACKUP_MIME_TYPE = "application/json";

/** The top-level keys that are read as one value. */
export const VALUE_KEYS = [
  "format",
  "schemaVersion",
  "exportedAt",
  "preferences",
  "solverDraft",
] as const;

/** The top-level keys of arrays, which are read one element at a time. */
export const ARRAY_KEYS = CONTENT_NAMES;

export type BackupKey = (typeof VALUE_KEYS)[number] | (typeof ARRAY_KEYS)[number];

/** A key whose meaning depends on the format and the schema version. */
export type BackupSection = Exclude<BackupKey, "format" | "schemaVersion">;

export const MAXIMUM_FILE_BYTE_COUNT = 16e9;
export const MAXIMUM_VALUE_BYTE_COUNT = 32e6;
export const MAXIMUM_NESTING_DEPTH = 16;

/** As base64, such a photo stays below `MAXIMUM_VALUE_BYTE_COUNT`. */
export const MAXIMUM_PHOTO_BYTE_COUNT = 23e6;

export const BASE64_LENGTH_PER_BYTE = 4 / 3;

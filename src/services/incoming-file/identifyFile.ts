import { ChronographFileError, parseChronographFile } from "../chronograph";
import type { FileSystem } from "../device";
import {
  MAXIMUM_RIFLE_FILE_BYTE_COUNT,
  RIFLE_FILE_FORMAT_NAME,
} from "../rifle-file/rifleFileFormat";
import { parseShotMarkerFile, ShotMarkerFileError } from "../shot-marker";
import { parseSessionFile } from "../spreadsheet";
import { readTableBytes, TableFileError } from "../tables";

export type FileKind = "backup" | "rifle" | "shotMarker" | "sessions" | "chronograph";

type TableReader = {
  kind: FileKind;
  parseFile: (bytes: Uint8Array) => Promise<unknown>;
  /** Whether a rejection means a faulty file of this kind, which its import then explains. */
  isContentError?: (error: unknown) => boolean;
};

/** The chronograph is last, because it accepts any list of plausible numbers. */
const TABLE_READERS: TableReader[] = [
  {
    kind: "shotMarker",
    parseFile: parseShotMarkerFile,
    isContentError: (error) =>
      error instanceof ShotMarkerFileError && !["noShots", "otherFileType"].includes(error.code),
  },
  { kind: "sessions", parseFile: (bytes) => parseSessionFile(bytes, "dayFirst") },
  {
    kind: "chronograph",
    parseFile: parseChronographFile,
    isContentError: (error) =>
      error instanceof ChronographFileError && error.code !== "unknownFormat",
  },
];

const RIFLE_FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"${RIFLE_FILE_FORMAT_NAME}"`);

/** A backup can be too large for memory, so only as much is read as a rifle file can hold. */
const readLeadingText = (fileSystem: FileSystem, uri: string): string => {
  const reader = fileSystem.openReader(uri);
  try {
    return new TextDecoder().decode(reader.readBytes(MAXIMUM_RIFLE_FILE_BYTE_COUNT));
  } finally {
    reader.close();
  }
};

const identifyTableFile = async (bytes: Uint8Array): Promise<FileKind | undefined> => {
  let tableError: TableFileError | undefined;
  for (const { kind, parseFile, isContentError } of TABLE_READERS) {
    try {
      await parseFile(bytes);
      return kind;
    } catch (error) {
      if (isContentError?.(error)) return kind;
      // The session import has the highest limits, so its refusal holds for every import.
      if (error instanceof TableFileError && (kind === "sessions" || !tableError))
        tableError = error;
    }
  }
  if (tableError) throw tableError;
  return undefined;
};

/**
 * Decides by content, because a sender's file name and MIME type are unreliable. Rejects with a
 * `TableFileError` if that explains why no import accepts the file.
 */
export const identifyFile = async (
  fileSystem: FileSystem,
  uri: string,
): Promise<FileKind | undefined> => {
  const leadingText = readLeadingText(fileSystem, uri);
  // The `format` key of a reordered backup can come late, so its import checks all other JSON.
  if (/^\s*\{\s*"/.test(leadingText))
    return RIFLE_FORMAT_PATTERN.test(leadingText) ? "rifle" : "backup";

  return identifyTableFile(await readTableBytes(fileSystem, uri));
};

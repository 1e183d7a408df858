import {
  DEVICE_EXPORT_LIMITS,
  hasSignature,
  readTableFile,
  type Sheet,
  TableFileError,
  type TableFormat,
} from "../tables";
import { findColumns } from "./columns";
import { readSheetStrings } from "./readSheetStrings";
import { ShotMarkerFileError } from "./ShotMarkerFileError";
import type { ShotMarkerFile } from "./types";

const TAR_SIGNATURE = { offset: 257, text: "ustar" };
const OTHER_FILE_TYPE_CODES: TableFileError["code"][] = ["notUtf8", "damagedWorkbook"];

const TABLE_FORMAT: TableFormat = {
  isHeader: (cells) => findColumns(cells) !== undefined,
  defaultDelimiter: ",",
  ...DEVICE_EXPORT_LIMITS,
};

const readSheets = async (bytes: Uint8Array): Promise<Sheet[]> => {
  try {
    return await readTableFile(bytes, TABLE_FORMAT);
  } catch (error) {
    const isOtherFileType =
      error instanceof TableFileError && OTHER_FILE_TYPE_CODES.includes(error.code);
    throw isOtherFileType ? new ShotMarkerFileError("otherFileType") : error;
  }
};

/**
 * Resolves with at least one string, none empty, or rejects with a `TableFileError` or a
 * `ShotMarkerFileError`.
 */
export const parseShotMarkerFile = async (bytes: Uint8Array): Promise<ShotMarkerFile> => {
  if (hasSignature(bytes, TAR_SIGNATURE)) throw new ShotMarkerFileError("tarArchive");

  const strings = (await readSheets(bytes)).flatMap(readSheetStrings);
  if (strings.length === 0) throw new ShotMarkerFileError("noShots");
  return { strings };
};

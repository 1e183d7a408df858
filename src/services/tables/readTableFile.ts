import { hasSignature } from "./hasSignature";
import { BYTES_PER_MB, MAXIMUM_TABLE_FILE_BYTES } from "./limits";
import { readCsvSheet } from "./readCsvSheet";
import { readWorkbookSheets } from "./readWorkbookSheets";
import { TableFileError } from "./TableFileError";
import type { Sheet, TableFormat } from "./types";

const ZIP_SIGNATURE = { offset: 0, text: "PK\x03\x04" };
const COMPOUND_FILE_SIGNATURE = { offset: 0, text: "\xd0\xcf\x11\xe0" };

export const assertTableFileSize = (byteCount: number): void => {
  if (byteCount > MAXIMUM_TABLE_FILE_BYTES) {
    throw new TableFileError("fileTooLarge", MAXIMUM_TABLE_FILE_BYTES / BYTES_PER_MB);
  }
};

/** Resolves with at least one sheet, none empty, or rejects with a `TableFileError`. */
export const readTableFile = async (bytes: Uint8Array, format: TableFormat): Promise<Sheet[]> => {
  assertTableFileSize(bytes.length);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new TableFileError("legacyWorkbook");

  const allSheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbookSheets(bytes, format)
    : [readCsvSheet(bytes, format)];
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new TableFileError("emptyFile");
  return sheets;
};

import { ChronographFileError } from "./ChronographFileError";
import { BYTES_PER_MB, MAXIMUM_CHRONOGRAPH_FILE_BYTES } from "./limits";
import { readCsvSheet } from "./readCsvSheet";
import { readSheetSeries } from "./readSheetSeries";
import { readWorkbookSheets } from "./readWorkbookSheets";
import type { ChronographFile, Sheet } from "./types";

type FileSignature = { offset: number; text: string };

const ZIP_SIGNATURE = { offset: 0, text: "PK\x03\x04" };
const COMPOUND_FILE_SIGNATURE = { offset: 0, text: "\xd0\xcf\x11\xe0" };
const FIT_SIGNATURE = { offset: 8, text: ".FIT" };

const hasSignature = (bytes: Uint8Array, { offset, text }: FileSignature): boolean =>
  String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;

const readSheets = async (bytes: Uint8Array): Promise<Sheet[]> => {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbookSheets(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE))
    throw new ChronographFileError("legacyWorkbook");
  if (hasSignature(bytes, FIT_SIGNATURE)) throw new ChronographFileError("fitFile");
  return [readCsvSheet(bytes)];
};

/** Lets a caller refuse a file by its size, before reading it into memory. */
export const assertChronographFileSize = (byteCount: number): void => {
  if (byteCount > MAXIMUM_CHRONOGRAPH_FILE_BYTES) {
    const limitMb = MAXIMUM_CHRONOGRAPH_FILE_BYTES / BYTES_PER_MB;
    throw new ChronographFileError("fileTooLarge", { limitMb });
  }
};

/** Resolves with at least one series, none empty, or rejects with a `ChronographFileError`. */
export const parseChronographFile = async (bytes: Uint8Array): Promise<ChronographFile> => {
  assertChronographFileSize(bytes.length);

  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new ChronographFileError("emptyFile");

  const recognisedSeries = sheets.flatMap(readSheetSeries);
  if (recognisedSeries.length === 0) throw new ChronographFileError("unknownFormat");

  const series = recognisedSeries.filter(({ velocities }) => velocities.length > 0);
  if (series.length === 0) throw new ChronographFileError("noShots");
  return { series };
};

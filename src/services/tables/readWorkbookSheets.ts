import { type UnzipFileInfo, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import { assertWorkbookSpan } from "./assertWorkbookSpan";
import { createSheet } from "./createSheet";
import { BYTES_PER_MB } from "./limits";
import { TableFileError } from "./TableFileError";
import type { Sheet, TableFormat } from "./types";

const MS_PER_S = 1000;
/** A time without a date falls on day 0 of the workbook, in 1899 or 1904. */
const LATEST_EPOCH_YEAR = 1904;

const isXmlEntry = ({ name }: UnzipFileInfo): boolean => /\.xml(\.rels)?$/.test(name);

/** Reads only the archive's directory. fflate allocates no more than an entry's declared size. */
const assertUnpackedSize = (bytes: Uint8Array, limitMb: number): void => {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      if (isXmlEntry(entry)) unpackedByteCount += Math.max(entry.size, entry.originalSize);
      return false;
    },
  });
  if (unpackedByteCount > limitMb * BYTES_PER_MB) {
    throw new TableFileError("workbookTooLarge", limitMb);
  }
};

/** A cell has no time zone. read-excel-file gives its value in UTC, with floating-point error. */
const formatDateCell = (date: Date): string => {
  const roundedDate = new Date(Math.round(date.getTime() / MS_PER_S) * MS_PER_S);
  const [day, time] = roundedDate.toISOString().split(/[T.]/);
  if (roundedDate.getUTCFullYear() <= LATEST_EPOCH_YEAR) return time;
  return time === "00:00:00" ? day : `${day} ${time}`;
};

const formatCell = (cell: unknown): string =>
  cell instanceof Date ? formatDateCell(cell) : String(cell ?? "");

export const readWorkbookSheets = async (
  bytes: Uint8Array,
  format: TableFormat,
): Promise<Sheet[]> => {
  try {
    assertUnpackedSize(bytes, format.maximumUnpackedMb);
    const entries = unzipSync(bytes, { filter: isXmlEntry });
    assertWorkbookSpan(entries, format.maximumWorkbookRowCount);

    // read-excel-file inflates an entry of 512 kB or more in a Worker, which Hermes lacks.
    // An archive repacked without compression leaves it nothing to inflate.
    const worksheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return worksheets.map(({ sheet, data }) => {
      const grid = data.map((cells) => cells.map(formatCell));
      return createSheet(sheet, grid);
    });
  } catch (error) {
    if (error instanceof TableFileError) throw error;
    throw new TableFileError("damagedWorkbook");
  }
};

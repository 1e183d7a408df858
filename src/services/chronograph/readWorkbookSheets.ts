import { strFromU8, type UnzipFileInfo, type Unzipped, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import { ChronographFileError } from "./ChronographFileError";
import { createSheet } from "./createSheet";
import { BYTES_PER_MB, MAXIMUM_CELL_COUNT, MAXIMUM_UNPACKED_BYTES } from "./limits";
import type { Sheet } from "./types";

/** Captures the column letters and the row number of a cell tag that is not self-closing. */
const CELL_ADDRESS_PATTERN = /\sr=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

const isXmlEntry = ({ name }: UnzipFileInfo): boolean => /\.xml(\.rels)?$/.test(name);

/** Reads only the archive's directory. fflate allocates no more than an entry's declared size. */
const assertUnpackedSize = (bytes: Uint8Array): void => {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      if (isXmlEntry(entry)) unpackedByteCount += Math.max(entry.size, entry.originalSize);
      return false;
    },
  });
  if (unpackedByteCount > MAXIMUM_UNPACKED_BYTES) {
    const limitMb = MAXIMUM_UNPACKED_BYTES / BYTES_PER_MB;
    throw new ChronographFileError("workbookTooLarge", { limitMb });
  }
};

const parseColumnNumber = (letters: string): number =>
  [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);

const countSpannedCells = (xmlBytes: Uint8Array): number => {
  const columnNames = new Set<string>();
  let rowCount = 0;
  for (const address of strFromU8(xmlBytes, true).matchAll(CELL_ADDRESS_PATTERN)) {
    columnNames.add(address[1]);
    rowCount = Math.max(rowCount, Number(address[2]));
  }
  return rowCount * Math.max(0, ...Array.from(columnNames, parseColumnNumber));
};

/** read-excel-file allocates every cell from A1 to the last value, however sparse the sheet is. */
const assertCellCount = (entries: Unzipped): void => {
  const cellCount = Object.values(entries).reduce((sum, xml) => sum + countSpannedCells(xml), 0);
  if (cellCount > MAXIMUM_CELL_COUNT) {
    throw new ChronographFileError("tooManyCells", { limit: MAXIMUM_CELL_COUNT });
  }
};

export const readWorkbookSheets = async (bytes: Uint8Array): Promise<Sheet[]> => {
  try {
    assertUnpackedSize(bytes);
    const entries = unzipSync(bytes, { filter: isXmlEntry });
    assertCellCount(entries);

    // read-excel-file inflates an entry of 512 kB or more in a Worker, which Hermes lacks.
    // An archive repacked without compression leaves it nothing to inflate.
    const worksheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return worksheets.map(({ sheet, data }) => {
      const grid = data.map((cells) => cells.map((cell) => String(cell ?? "")));
      return createSheet(sheet, grid);
    });
  } catch (error) {
    if (error instanceof ChronographFileError) throw error;
    throw new ChronographFileError("damagedWorkbook");
  }
};

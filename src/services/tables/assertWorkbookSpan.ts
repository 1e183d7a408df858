import { sum } from "d3-array";
import { strFromU8, type Unzipped } from "fflate";

import { MAXIMUM_CELL_COUNT, MAXIMUM_WORKBOOK_ROW_COUNT } from "./limits";
import { TableFileError } from "./TableFileError";

type SheetSpan = { rowCount: number; valueRowCount: number; cellCount: number };

/** Captures the column letters (none for a row), the row number and a self-closing tag's slash. */
const ADDRESS_PATTERN = /\s(?:(?!xmlns)\w+:)?r\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>/]*(\/?)/g;

const parseColumnNumber = (letters: string): number =>
  [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);

/** `rowCount` ends at the last row that has a tag, and the other counts at the last value. */
const measureSheetSpan = (xml: string): SheetSpan => {
  const columnNames = new Set<string>();
  let rowCount = 0;
  let valueRowCount = 0;
  for (const [, columnName, rowText, slash] of xml.matchAll(ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowText));
    if (columnName && !slash) {
      columnNames.add(columnName);
      valueRowCount = rowCount;
    }
  }
  if (Number.isNaN(rowCount)) throw new TableFileError("damagedWorkbook");

  const columnCount = Math.max(0, ...Array.from(columnNames, parseColumnNumber));
  return { rowCount, valueRowCount, cellCount: valueRowCount * columnCount };
};

/** read-excel-file allocates every row and cell of a sheet's span, however sparse the sheet is. */
export const assertWorkbookSpan = (entries: Unzipped, maximumRowCount: number = Infinity): void => {
  const spans = Object.values(entries)
    .map((xmlBytes) => strFromU8(xmlBytes, true))
    .filter((xml) => xml.includes("sheetData"))
    .map(measureSheetSpan);
  if (sum(spans, ({ valueRowCount }) => valueRowCount) > maximumRowCount) {
    throw new TableFileError("tooManyRows", maximumRowCount);
  }
  if (
    sum(spans, ({ cellCount }) => cellCount) > MAXIMUM_CELL_COUNT ||
    sum(spans, ({ rowCount }) => rowCount) > MAXIMUM_WORKBOOK_ROW_COUNT
  ) {
    throw new TableFileError("tooManyCells", MAXIMUM_CELL_COUNT);
  }
};

import { groups } from "d3-array";

import { MAXIMUM_CSV_ROW_COUNT, readTableFile, type Sheet, type TableFormat } from "../../tables";
import { detectColumns, isSessionHeader } from "./detectColumns";
import { parseDateCell } from "./parseDateCell";
import { SessionFileError } from "./SessionFileError";
import type { SessionTable, SourceRow } from "./types";

type SheetTable = { sheetName?: string; headings: string[]; rows: SourceRow[] };

const TABLE_FORMAT: TableFormat = {
  isHeader: isSessionHeader,
  defaultDelimiter: ",",
  maximumTextMb: 5,
  maximumUnpackedMb: 10,
  maximumWorkbookRowCount: MAXIMUM_CSV_ROW_COUNT,
};

const isDateCell = (text: string): boolean =>
  Boolean(parseDateCell(text, "dayFirst") ?? parseDateCell(text, "monthFirst"));

const hasSeveralValues = (cells: string[]): boolean => cells.filter(Boolean).length > 1;

const isDataRow = (cells: string[]): boolean => hasSeveralValues(cells) && cells.some(isDateCell);

const splitAtKnownHeader = ({ rows }: Sheet): SheetTable | undefined => {
  const headerIndex = rows.findIndex(({ cells }) => isSessionHeader(cells));
  if (headerIndex === -1) return undefined;
  return { headings: rows[headerIndex].cells, rows: rows.slice(headerIndex + 1) };
};

/** For headings that are unknown or absent. The user then assigns the columns. */
const splitAtFirstDate = ({ rows }: Sheet): SheetTable | undefined => {
  const firstIndex = rows.findIndex(({ cells }) => isDataRow(cells));
  if (firstIndex === -1) return undefined;

  const previousCells = rows[firstIndex - 1]?.cells ?? [];
  return {
    headings: hasSeveralValues(previousCells)
      ? previousCells
      : rows[firstIndex].cells.map(() => ""),
    rows: rows.slice(firstIndex),
  };
};

const getHeaderKey = (cells: string[]): string => cells.join("\t").trimEnd().toLowerCase();

/** Drops each repetition of the header. */
const mergeSheetTables = ([headerKey, tables]: [string, SheetTable[]]): SessionTable => {
  const rows = tables.flatMap(({ sheetName, rows: sheetRows }) =>
    sheetRows
      .filter(({ cells }) => getHeaderKey(cells) !== headerKey)
      .map(({ rowNumber, cells }) => ({ sheetName, rowNumber, cells })),
  );
  const { headings } = tables[0];
  const sheetNames = tables.flatMap(({ sheetName }) => sheetName ?? []);
  return { sheetNames, headings, rows, detectedColumns: detectColumns(headings, rows) };
};

const listTables = (
  sheets: Sheet[],
  splitSheet: (sheet: Sheet) => SheetTable | undefined,
): SessionTable[] => {
  const sheetTables = sheets.flatMap((sheet) => {
    const table = splitSheet(sheet);
    const sheetName = sheets.length > 1 ? (sheet.name ?? undefined) : undefined;
    return table?.rows.length ? { ...table, sheetName } : [];
  });
  return groups(sheetTables, ({ headings }) => getHeaderKey(headings)).map(mergeSheetTables);
};

/** Resolves with at least one table, or rejects with a `TableFileError` or a `SessionFileError`. */
export const readSessionTables = async (bytes: Uint8Array): Promise<SessionTable[]> => {
  const knownTables = listTables(await readTableFile(bytes, TABLE_FORMAT), splitAtKnownHeader);
  if (knownTables.length > 0) return knownTables;

  const sheets = await readTableFile(bytes, { ...TABLE_FORMAT, isHeader: isDataRow });
  const tables = listTables(sheets, splitAtFirstDate);
  if (tables.length === 0) throw new SessionFileError("noSessions");
  return tables;
};

import { parseDecimal, removeThousandsSeparator } from "../../../units";
import { MAXIMUM_NAME_LENGTH, MAXIMUM_NOTES_LENGTH, ROUND_COUNT_RULE } from "../../../validation";
import { getCellText } from "./getCellText";
import { type DetailReader, listDetailReaders } from "./listDetailReaders";
import { parseDateCell, parseTimeCell } from "./parseDateCell";
import { readSessionDetails } from "./readSessionDetails";
import { appendAmmunitionNote, type NoteColumn, readNotes } from "./sessionNotes";
import type {
  ColumnIndexes,
  DateOrder,
  ParsedSession,
  RowError,
  SessionTable,
  SourceRow,
} from "./types";

type RowOptions = {
  columns: ColumnIndexes;
  dateOrder: DateOrder;
  /** Further columns, which are appended to the notes. */
  noteColumns?: NoteColumn[];
};

type RowFailure = Pick<RowError, "code" | "text" | "limit">;

const PLACEHOLDER_PATTERN = /^(#?n\/a|none|null|[-–—?]+)$/i;
const ROUND_UNIT_PATTERN = /(rounds?|rds?|rnds?|shots?)\.?$/i;

const parseName = (text: string): string =>
  PLACEHOLDER_PATTERN.test(text) ? "" : text.replace(/\s+/g, " ");

const parseRoundCount = (text: string): number | undefined => {
  const numberText = removeThousandsSeparator(text.replace(ROUND_UNIT_PATTERN, ""));
  const { status, value } = parseDecimal(numberText, ROUND_COUNT_RULE);
  return status === "parsed" && Number.isInteger(value) ? value : undefined;
};

const findLengthFailure = (session: ParsedSession): RowFailure | undefined => {
  const longName = [session.rifle, session.venue].find((name) => name.length > MAXIMUM_NAME_LENGTH);
  if (longName) return { code: "nameTooLong", text: longName, limit: MAXIMUM_NAME_LENGTH };
  return appendAmmunitionNote(session).length > MAXIMUM_NOTES_LENGTH
    ? { code: "notesTooLong", limit: MAXIMUM_NOTES_LENGTH }
    : undefined;
};

const parseRow = (
  row: SourceRow,
  { columns, dateOrder, noteColumns = [] }: RowOptions,
  headings: string[],
  detailReaders: DetailReader[],
): ParsedSession | RowFailure => {
  const dateText = getCellText(row, columns.date);
  const date = parseDateCell(dateText, dateOrder);
  if (!date) return { code: dateText ? "invalidDate" : "missingDate", text: dateText };

  const roundsText = getCellText(row, columns.rounds);
  const roundCount = columns.rounds === undefined ? 0 : parseRoundCount(roundsText);
  if (roundCount === undefined) {
    const code = roundsText ? "invalidRounds" : "missingRounds";
    return { code, text: roundsText, limit: ROUND_COUNT_RULE.maximum };
  }

  const time = parseTimeCell(getCellText(row, columns.time)) ?? date.time;
  const { details, invalidIndexes } = readSessionDetails(row, detailReaders);
  const invalidColumns = invalidIndexes.map((index) => ({ index, name: headings[index] }));
  const session = {
    date: time ? `${date.day}T${time}` : date.day,
    utcOffsetMinutes: date.utcOffsetMinutes,
    roundCount,
    rifle: parseName(getCellText(row, columns.rifle)),
    venue: parseName(getCellText(row, columns.venue)),
    ammunition: parseName(getCellText(row, columns.ammunition)),
    notes: readNotes(row, columns.notes, [...invalidColumns, ...noteColumns]),
    details,
  };
  return findLengthFailure(session) ?? session;
};

/** Each row gives one session or one error. Without a rounds column, `roundCount` is 0. */
export const parseSessionRows = (
  { headings, rows }: SessionTable,
  options: RowOptions,
): { sessions: ParsedSession[]; rowErrors: RowError[] } => {
  const detailReaders = listDetailReaders(headings);
  const sessions: ParsedSession[] = [];
  const rowErrors: RowError[] = [];
  for (const row of rows) {
    // In CSV text, an unquoted delimiter shifts the cells after it into other columns.
    const isMisaligned = !row.sheetName && row.cells.slice(headings.length).some(Boolean);
    const result = isMisaligned
      ? ({ code: "extraCells" } as const)
      : parseRow(row, options, headings, detailReaders);
    if ("code" in result) {
      rowErrors.push({ ...result, rowNumber: row.rowNumber, sheetName: row.sheetName });
    } else {
      sessions.push(result);
    }
  }
  return { sessions, rowErrors };
};

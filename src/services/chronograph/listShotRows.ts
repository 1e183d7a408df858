import type { Row } from "../tables";
import { ChronographFileError } from "./ChronographFileError";
import { parseMagnitude } from "./parseVelocity";

export type ColumnIndexes = { shotNumber: number; velocity: number; unit?: number };
type Shot = { shotNumber: number; row: Row };

const SHOT_NUMBER_PATTERN = /^[#*(\s]*(\d+)(?:[.,]0*)?[*)\s]*$/;
/** A velocity after a number, whatever the delimiter, or on its own: "2;2810", "2810.5 fps". */
const MISALIGNED_SHOT_PATTERN =
  /^(#?\d{1,4}[.)]?[\s;,|:]+){1,2}"?(\d,)?\d{3}|^\W*\d{3,4}([.,]\d+)?\s*(fps|m\/s)?$/i;

const formatRow = ({ cells }: Row): string => cells.filter(Boolean).join(" ");

const isSeparatorRow = ({ cells }: Row): boolean => cells.every((cell) => /^-*$/.test(cell));

const hasVelocity = ({ cells }: Row, columns: ColumnIndexes): boolean =>
  Boolean(parseMagnitude(cells[columns.velocity] ?? ""));

/** Without a velocity beside it, a number above `maximumShotNumber` is itself a velocity. */
const parseShot = (
  row: Row,
  columns: ColumnIndexes,
  maximumShotNumber: number,
): Shot | undefined => {
  const match = SHOT_NUMBER_PATTERN.exec(row.cells[columns.shotNumber] ?? "");
  if (!match) return undefined;

  const shotNumber = Number(match[1]);
  const isShot = Boolean(row.cells[columns.velocity]) || shotNumber <= maximumShotNumber;
  return isShot ? { shotNumber, row } : undefined;
};

const createRowError = (row: Row, columns: ColumnIndexes): ChronographFileError =>
  new ChronographFileError(hasVelocity(row, columns) ? "missingShotNumber" : "unreadableRow", {
    rowNumber: row.rowNumber,
    text: formatRow(row),
  });

/** A summary row has a velocity too, but under a label without digits. */
const isMalformedShot = (row: Row, columns: ColumnIndexes): boolean =>
  hasVelocity(row, columns)
    ? !/^\D+$/.test(row.cells[columns.shotNumber])
    : MISALIGNED_SHOT_PATTERN.test(formatRow(row));

/** `rows` lie directly above a shot. They are notes only if none of them can be a shot. */
const assertNoteRows = (rows: Row[], columns: ColumnIndexes, hasNumberingGap: boolean): void => {
  const shotRow = rows.find(
    (row) => hasNumberingGap || hasVelocity(row, columns) || isMalformedShot(row, columns),
  );
  if (shotRow) throw createRowError(shotRow, columns);
};

const listShots = (rows: Row[], columns: ColumnIndexes): Shot[] => {
  const shots: Shot[] = [];
  let skippedRows: Row[] = [];
  for (const row of rows) {
    const previousNumber = shots.at(-1)?.shotNumber ?? 0;
    const shot = parseShot(row, columns, previousNumber + rows.length);
    if (shot) {
      const hasNumberingGap = shots.length > 0 && shot.shotNumber > previousNumber + 1;
      assertNoteRows(skippedRows, columns, hasNumberingGap);
      skippedRows = [];
      shots.push(shot);
    } else {
      skippedRows.push(row);
    }
  }

  const malformedRow = skippedRows.find((row) => isMalformedShot(row, columns));
  if (malformedRow) throw createRowError(malformedRow, columns);
  return shots;
};

/** Restores the firing order of a sorted sheet. Numbering that restarts keeps the file's order. */
const sortShots = (shots: Shot[]): Shot[] => {
  const hasUniqueNumbers = new Set(shots.map((shot) => shot.shotNumber)).size === shots.length;
  return hasUniqueNumbers ? [...shots].sort((a, b) => a.shotNumber - b.shotNumber) : shots;
};

/**
 * The numbered rows of `body` down to a row of dashes, in firing order. Other rows are a summary or
 * a note, but one that can be a shot is an error.
 */
export const listShotRows = (body: Row[], columns: ColumnIndexes): Row[] => {
  const separatorIndex = body.findIndex(isSeparatorRow);
  const endIndex = separatorIndex === -1 ? body.length : separatorIndex;
  const shots = listShots(body.slice(0, endIndex), columns);

  const outsideRow = body
    .slice(endIndex)
    .find((row) => parseShot(row, columns, Infinity) && hasVelocity(row, columns));
  if (outsideRow) {
    throw new ChronographFileError("shotOutsideTable", { rowNumber: outsideRow.rowNumber });
  }
  return sortShots(shots).map(({ row }) => row);
};

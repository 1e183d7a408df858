import { ChronographFileError } from "./ChronographFileError";
import { parseMagnitude, parseVelocity } from "./parseVelocity";
import type { ChronographSeries, Row, ShotTable } from "./types";
import { resolveVelocityUnit } from "./velocityUnit";

type ColumnIndexes = { shotNumber: number; velocity: number; unit?: number };
type Shot = { shotNumber: number; row: Row };

const SHOT_NUMBER_PATTERN = /^[#*(\s]*(\d+)(?:[.,]0*)?[*)\s]*$/;

const isSeparatorRow = ({ cells }: Row): boolean => cells.every((cell) => /^-*$/.test(cell));

const parseShot = (row: Row, columns: ColumnIndexes): Shot | undefined => {
  if (row.cells.length <= columns.velocity) return undefined;
  const match = SHOT_NUMBER_PATTERN.exec(row.cells[columns.shotNumber]);
  return match ? { shotNumber: Number(match[1]), row } : undefined;
};

/**
 * The numbered rows down to a row of dashes. Other rows are a summary or a note, but one that can
 * be a shot is an error: an unnumbered velocity above a shot, or a numbered one below the dashes.
 */
const listShots = (body: Row[], columns: ColumnIndexes): Shot[] => {
  const hasVelocity = ({ cells }: Row): boolean =>
    Boolean(parseMagnitude(cells[columns.velocity] ?? ""));
  const shots: Shot[] = [];
  let unnumberedRow: Row | undefined;
  let hasEnded = false;

  for (const row of body) {
    const shot = parseShot(row, columns);
    if (!shot) {
      hasEnded ||= isSeparatorRow(row);
      if (hasVelocity(row)) unnumberedRow ??= row;
    } else if (hasEnded) {
      if (hasVelocity(row))
        throw new ChronographFileError("shotOutsideTable", { rowNumber: row.rowNumber });
    } else if (unnumberedRow) {
      throw new ChronographFileError("missingShotNumber", { rowNumber: unnumberedRow.rowNumber });
    } else {
      shots.push(shot);
    }
  }
  if (shots.length === 0 && unnumberedRow?.cells[columns.shotNumber] === "") {
    throw new ChronographFileError("missingShotNumber", { rowNumber: unnumberedRow.rowNumber });
  }
  return shots;
};

/** Restores the firing order of a sorted sheet. Numbering that restarts keeps the file's order. */
const sortShots = (shots: Shot[]): Shot[] => {
  const hasUniqueNumbers = new Set(shots.map((shot) => shot.shotNumber)).size === shots.length;
  return hasUniqueNumbers ? [...shots].sort((a, b) => a.shotNumber - b.shotNumber) : shots;
};

/** An unquoted "856,5" between commas becomes two cells and makes `row` wider than `header`. */
const assertUnsplitVelocity = (row: Row, header: Row, columnIndex: number): void => {
  const { cells, rowNumber } = row;
  const cellCount = cells.at(-1) === "" ? cells.length - 1 : cells.length;
  if (cellCount <= header.cells.length || cells[columnIndex].includes(",")) return;

  const text = cells.slice(columnIndex, columnIndex + 2).join(",");
  if (/^\d+,\d/.test(text))
    throw new ChronographFileError("ambiguousVelocity", { rowNumber, text });
};

/** `unitLabels` are the cells outside the header and the shot rows that can state the unit. */
export const readShots = (
  { delimiter, header, body }: ShotTable,
  columns: ColumnIndexes,
  unitLabels: string[] = [],
): Omit<ChronographSeries, "name"> => {
  const rows = sortShots(listShots(body, columns)).map((shot) => shot.row);
  const velocities = rows.map((row) => {
    if (delimiter === ",") assertUnsplitVelocity(row, header, columns.velocity);
    return parseVelocity(row.cells[columns.velocity] ?? "", row.rowNumber);
  });

  const unitColumnIndexes = [columns.velocity, columns.unit].filter((index) => index !== undefined);
  const columnLabels = unitColumnIndexes.flatMap((index) =>
    [header, ...rows].map(({ cells }) => cells[index] ?? ""),
  );
  return { unit: resolveVelocityUnit([...unitLabels, ...columnLabels]), velocities };
};

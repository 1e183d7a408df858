import type { Row } from "../tables";
import { ChronographFileError } from "./ChronographFileError";
import { type ColumnIndexes, listShotRows } from "./listShotRows";
import { parseVelocity } from "./parseVelocity";
import type { ChronographSeries, ShotTable } from "./types";
import { resolveVelocityUnit } from "./velocityUnit";

/** An unquoted "856,5" between commas becomes two cells and makes `row` wider than `header`. */
const assertUnsplitVelocity = (row: Row, header: Row, columnIndex: number): void => {
  const { cells, rowNumber } = row;
  const cellCount = cells.at(-1) === "" ? cells.length - 1 : cells.length;
  if (cellCount <= header.cells.length || cells[columnIndex].includes(",")) return;

  const text = cells.slice(columnIndex, columnIndex + 2).join(",");
  if (/^\d+,\d/.test(text))
    throw new ChronographFileError("ambiguousVelocity", { rowNumber, text });
};

/** The unit column is unlabelled, so it can also hold a note, such as "wind 3 m/s". */
const listUnitLabels = ({ cells }: Row, columns: ColumnIndexes): string[] => {
  const unitText = columns.unit === undefined ? "" : (cells[columns.unit] ?? "");
  return [cells[columns.velocity] ?? "", /[\s\d]/.test(unitText) ? "" : unitText];
};

/** `unitLabels` are the cells outside the header and the shot rows that can state the unit. */
export const readShots = (
  { delimiter, header, body }: ShotTable,
  columns: ColumnIndexes,
  unitLabels: string[] = [],
): Pick<ChronographSeries, "unit" | "velocities"> => {
  const rows = listShotRows(body, columns);
  const velocities = rows.map((row) => {
    if (delimiter === ",") assertUnsplitVelocity(row, header, columns.velocity);
    return parseVelocity(row.cells[columns.velocity] ?? "", row.rowNumber);
  });

  const columnLabels = [header, ...rows].flatMap((row) => listUnitLabels(row, columns));
  return { unit: resolveVelocityUnit([...unitLabels, ...columnLabels]), velocities };
};

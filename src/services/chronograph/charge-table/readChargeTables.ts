import { formatDecimal, formatTrimmedDecimal, joinSummary } from "../../../units";
import type { Row, Sheet } from "../../tables";
import { ChronographFileError } from "../ChronographFileError";
import { isTypicalVelocity, parseMagnitude, parseVelocity } from "../parseVelocity";
import type { ChronographSeries } from "../types";
import { isVelocityLabel, resolveVelocityUnit } from "../velocityUnit";
import {
  findColumns,
  getCell,
  hasReading,
  isChargeTableHeader,
  parseCharge,
  type TableColumns,
} from "./findColumns";
import { isExtremeLabel, isStatisticLabel, normaliseLabel } from "./labels";

type Table = { header: Row; body: Row[] };

/** A title or a note can read like a header, but no velocity stands under its labels. */
const listTables = (rows: Row[]): Table[] => {
  const candidateIndexes = rows.flatMap(({ cells }, index) =>
    isChargeTableHeader(cells) ? index : [],
  );
  const splitRows = (headerIndexes: number[]): Table[] =>
    headerIndexes.map((rowIndex, index) => ({
      header: rows[rowIndex],
      body: rows.slice(rowIndex + 1, headerIndexes.at(index + 1)),
    }));

  const candidates = splitRows(candidateIndexes);
  return splitRows(
    candidateIndexes.filter((_, index) =>
      candidates[index].body.some((row) => hasReading(row, candidates[index].header)),
    ),
  );
};

/** A row with several readings ends at its last one. */
const listReadingTexts = (row: Row, { readings }: TableColumns): string[] => {
  const texts = readings.map((column) => getCell(row, column));
  return readings.length === 1 ? texts : texts.slice(0, texts.findLastIndex(Boolean) + 1);
};

/** Whether `row` is neither a summary, a note nor a row of units. */
const isShotRow = (row: Row, columns: TableColumns): boolean => {
  const labels = row.cells.slice(0, columns.readings[0].index).map(normaliseLabel);
  if (labels.some(isStatisticLabel)) return false;

  const keyText = getCell(row, columns.key);
  const texts = listReadingTexts(row, columns);
  if (parseCharge(keyText) !== undefined) return true;
  if (columns.chargeUnit && keyText !== "" && !/\d/.test(texts.join(""))) return false;

  // "Max" alone is a summary, but it can be part of the name of a variant.
  const isSummary = labels.some((label) => isExtremeLabel(label) && !label.includes(" "));
  return !isSummary && texts.some((text) => text && !isVelocityLabel(text));
};

/** A number without a heading is a further shot, or half of a value with an unquoted comma. */
const assertLabelledNumbers = (
  { cells, rowNumber }: Row,
  header: Row,
  { readings }: TableColumns,
  delimiter: string | undefined,
): void => {
  const nextIndex = Math.max(...readings.map(({ index }) => index)) + 1;
  const text = cells.find(
    (cell, index) =>
      !header.cells[index] &&
      ((index === nextIndex && isTypicalVelocity(cell)) ||
        (delimiter === "," && index >= header.cells.length && parseMagnitude(cell) !== undefined)),
  );
  if (text) throw new ChronographFileError("unlabelledNumber", { rowNumber, text });
};

/** "41", "41,0" and "41.00 gr" are all "41.0 gr". */
const formatKey = (text: string, rowNumber: number, { chargeUnit }: TableColumns): string => {
  if (text === "") throw new ChronographFileError("missingCharge", { rowNumber });
  if (!chargeUnit) return text;

  const charge = parseCharge(text);
  if (charge === undefined) throw new ChronographFileError("invalidCharge", { rowNumber, text });
  const figure = Number.isInteger(charge)
    ? formatDecimal(charge, 1)
    : formatTrimmedDecimal(charge, 3);
  return `${figure} ${chargeUnit}`;
};

/** A blank charge or powder repeats the one above it, as a merged cell does. */
const groupRowsByName = (rows: Row[], columns: TableColumns): Map<string, Row[]> => {
  const rowsByName = new Map<string, Row[]>();
  let keyText = "";
  let powderName = "";
  for (const row of rows) {
    keyText = getCell(row, columns.key) || keyText;
    powderName = (columns.powder && getCell(row, columns.powder)) || powderName;
    const name = joinSummary([formatKey(keyText, row.rowNumber, columns), powderName]);
    if (!rowsByName.has(name)) rowsByName.set(name, []);
    rowsByName.get(name)?.push(row);
  }
  return rowsByName;
};

const readTable = ({ header, body }: Table, { delimiter }: Sheet): ChronographSeries[] => {
  const columns = findColumns(header, body);
  const shotRows = body.filter((row) => isShotRow(row, columns));
  shotRows.forEach((row) => assertLabelledNumbers(row, header, columns, delimiter));

  const unitLabels = [
    ...columns.readings.map(({ label }) => label),
    ...listReadingTexts(body[0], columns).filter(isVelocityLabel),
  ];
  return Array.from(groupRowsByName(shotRows, columns), ([name, rows]) => {
    const texts = rows.flatMap((row) => listReadingTexts(row, columns));
    const velocities = rows.flatMap((row) =>
      listReadingTexts(row, columns).map((text) => parseVelocity(text, row.rowNumber)),
    );
    return {
      name,
      unit: resolveVelocityUnit([...unitLabels, ...texts]),
      // A charge with only blank cells was not fired.
      velocities: texts.some(Boolean) ? velocities : [],
    };
  });
};

/** One series for each charge in the shooter's own tables, which have a row per shot or per charge. */
export const readChargeTables = (sheet: Sheet): ChronographSeries[] =>
  listTables(sheet.rows).flatMap((table) => readTable(table, sheet));

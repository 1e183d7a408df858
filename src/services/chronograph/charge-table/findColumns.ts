import { greatest, sort } from "d3-array";

import { parseDecimal } from "../../../units";
import type { Row } from "../../tables";
import { ChronographFileError } from "../ChronographFileError";
import { isTypicalVelocity } from "../parseVelocity";
import { hasVelocityUnit, resolveVelocityUnit } from "../velocityUnit";
import {
  isKeyLabel,
  isPowderLabel,
  isReadingLabel,
  normaliseLabel,
  scoreChargeLabel,
} from "./labels";

/** In grains or grams. */
const CHARGE_RANGE = { minimum: 0.01, maximum: 300 };

/** `label` is normalised. */
export type Column = { index: number; label: string };

export type TableColumns = {
  /** Its value selects the series of a row. */
  key: Column;
  /** Absent if `key` holds the names of variants. */
  chargeUnit?: "gr" | "g";
  /** The names of the powders beside the charges. */
  powder?: Column;
  /** In firing order. */
  readings: Column[];
};

export const getCell = ({ cells }: Row, { index }: Column): string => cells[index] ?? "";

export const parseCharge = (text: string): number | undefined => {
  const { status, value } = parseDecimal(
    text.replace(/(g|grs?|gr?ns?|grains?)\.?$/i, ""),
    CHARGE_RANGE,
  );
  return status === "parsed" ? value : undefined;
};

const listColumns = (headerCells: string[], matchesLabel: (label: string) => boolean): Column[] =>
  headerCells
    .map((cell, index) => ({ index, label: normaliseLabel(cell) }))
    .filter(({ label }) => matchesLabel(label));

/** A row with a velocity in it is data, whatever its notes say. */
export const isChargeTableHeader = (cells: string[]): boolean =>
  !cells.some(isTypicalVelocity) &&
  listColumns(cells, isKeyLabel).length > 0 &&
  listColumns(cells, isReadingLabel).length > 0;

/** Whether `row` has a velocity under one of the velocity labels of `header`. */
export const hasReading = (row: Row, header: Row): boolean =>
  row.cells.some(
    (cell, index) =>
      isTypicalVelocity(cell) && isReadingLabel(normaliseLabel(header.cells[index] ?? "")),
  );

const getShotNumber = ({ label }: Column): number => Number(/\d+/.exec(label)?.[0] ?? 0);

/** V1, V2 and V3 are shots. Beside V0, they are the velocities of one shot downrange. */
const findReadingColumns = (header: Row, body: Row[]): Column[] => {
  const columns = listColumns(header.cells, isReadingLabel);
  const shotColumns = columns.filter((column) => getShotNumber(column) > 0);
  const hasMuzzleColumn = columns.some(({ label }) => /^v 0\D*$/.test(label));
  if (!hasMuzzleColumn && shotColumns.some((column) => getShotNumber(column) === 1)) {
    return sort(shotColumns, getShotNumber);
  }

  const [first, ...others] = columns.filter(
    (column) =>
      !(hasMuzzleColumn && shotColumns.includes(column)) &&
      body.some((row) => isTypicalVelocity(getCell(row, column))),
  );
  if (!first) throw new ChronographFileError("noShots");

  // The same shot can be repeated in the other unit.
  const sameUnitColumns = others.filter(
    ({ label }) =>
      !hasVelocityUnit(label) ||
      resolveVelocityUnit([label]) === resolveVelocityUnit([first.label]),
  );
  const conflictingColumn = sameUnitColumns.find(({ label }) => label !== first.label);
  if (conflictingColumn) {
    throw new ChronographFileError("ambiguousColumns", {
      first: header.cells[first.index],
      second: header.cells[conflictingColumn.index],
    });
  }
  return [first, ...sameUnitColumns];
};

const listTexts = (rows: Row[], column: Column): string[] =>
  rows.map((row) => getCell(row, column)).filter(Boolean);

/** Whole numbers that start at 1 number the loads. */
const areCharges = (texts: string[]): boolean =>
  texts.some((text) => parseCharge(text) !== undefined) &&
  !(texts[0] === "1" && texts.every((text) => /^\d+$/.test(text)));

/** `header` satisfies `isChargeTableHeader`. Labels propose the columns, and their cells decide. */
export const findColumns = (header: Row, body: Row[]): TableColumns => {
  const readings = findReadingColumns(header, body);
  const shotRows = body.filter((row) => readings.some((column) => getCell(row, column)));
  const keyColumns = listColumns(header.cells, isKeyLabel);
  const chargeColumns = keyColumns.filter((column) => areCharges(listTexts(shotRows, column)));
  const nameColumns = keyColumns.filter(
    (column) => !chargeColumns.includes(column) && new Set(listTexts(shotRows, column)).size > 1,
  );

  const charge = greatest(chargeColumns, ({ label }) => scoreChargeLabel(label));
  if (!charge || scoreChargeLabel(charge.label) === 0) {
    const variant = greatest(keyColumns, (column) => new Set(listTexts(shotRows, column)).size);
    return { key: variant ?? keyColumns[0], readings };
  }
  return {
    key: charge,
    chargeUnit: /\b(g|gramm?e?s?)\b/.test(charge.label) ? "g" : "gr",
    powder: nameColumns.find(({ label }) => isPowderLabel(label)),
    readings,
  };
};

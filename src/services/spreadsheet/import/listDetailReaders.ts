import { zip } from "d3-array";

import { i18n, type TranslationKey } from "../../../i18n";
import type { Quantity, Unit } from "../../../units";
import {
  DISTANCE_RULE,
  parseQuantityField,
  type QuantityRule,
  SESSION_CONDITION_FIELDS,
  SESSION_GROUP_SIZE_RULE,
  shootingSessionSchema,
} from "../../../validation";
import { getCellText } from "./getCellText";
import type { SessionDetails, SourceRow } from "./types";

export type DetailReader = {
  columnIndexes: number[];
  /** `undefined` if the cells of `columnIndexes` are invalid. */
  readDetails: (row: SourceRow) => SessionDetails | undefined;
};

type QuantityColumn = { index: number; unit: Unit; rule: QuantityRule };

/** "Distance (yd)", "distance_yd" and "DISTANCE [YD]" are equal. */
const getHeadingKey = (heading: string): string => heading.toLowerCase().replace(/[^a-z°%]/g, "");

const findColumnIndex = (headings: string[], labelKey: TranslationKey, unit: string = ""): number =>
  headings.map(getHeadingKey).indexOf(getHeadingKey(i18n.t(labelKey) + unit));

/** The heading must end in a unit of `rule`. No unit is guessed. */
const findQuantityColumn = (
  headings: string[],
  labelKey: TranslationKey,
  rule: QuantityRule,
): QuantityColumn | undefined =>
  rule.units
    .map((unit) => ({ index: findColumnIndex(headings, labelKey, unit), unit, rule }))
    .find(({ index }) => index !== -1);

const splitCell = (row: SourceRow, columnIndex: number): string[] =>
  getCellText(row, columnIndex).split("|");

/** An invalid item is `undefined`. */
const readQuantities = (
  row: SourceRow,
  { index, unit, rule }: QuantityColumn,
): (Quantity | undefined)[] =>
  splitCell(row, index).map((text) => parseQuantityField({ text, unit }, rule).value);

const findDistanceReader = (headings: string[]): DetailReader | undefined => {
  const column =
    findQuantityColumn(headings, "log.fields.distances", DISTANCE_RULE) ??
    findQuantityColumn(headings, "log.fields.distance", DISTANCE_RULE);
  if (!column) return undefined;

  return {
    columnIndexes: [column.index],
    readDetails: (row) => {
      const { data } = shootingSessionSchema.shape.distances.safeParse(readQuantities(row, column));
      return data && { distances: data };
    },
  };
};

const findGroupReader = (headings: string[]): DetailReader | undefined => {
  const distanceColumn = findQuantityColumn(headings, "tables.csv.groupDistances", DISTANCE_RULE);
  const sizeColumn = findQuantityColumn(headings, "tables.csv.groupSizes", SESSION_GROUP_SIZE_RULE);
  const shotCountIndex = findColumnIndex(headings, "tables.csv.groupShots");
  if (!distanceColumn || !sizeColumn || shotCountIndex === -1) return undefined;

  // The best group follows from the others, so it is neither read nor kept in the notes.
  const bestGroupIndex = findColumnIndex(headings, "log.fields.bestGroup", "MOA");
  return {
    columnIndexes: [distanceColumn.index, shotCountIndex, sizeColumn.index, bestGroupIndex],
    readDetails: (row) => {
      const lists = [
        readQuantities(row, distanceColumn),
        splitCell(row, shotCountIndex).map(Number),
        readQuantities(row, sizeColumn),
      ];
      if (lists.some(({ length }) => length !== lists[0].length)) return undefined;

      const { data } = shootingSessionSchema.shape.groups.safeParse(
        zip<unknown>(...lists).map(([distance, shotCount, size]) => ({
          distance,
          shotCount,
          size,
        })),
      );
      return data && { groups: data };
    },
  };
};

const findConditionReader = (
  headings: string[],
  { name, labelKey, rule }: (typeof SESSION_CONDITION_FIELDS)[number],
): DetailReader | undefined => {
  const column = findQuantityColumn(headings, labelKey, rule);
  if (!column) return undefined;

  return {
    columnIndexes: [column.index],
    readDetails: (row) => {
      const text = getCellText(row, column.index);
      const { value } = parseQuantityField({ text, unit: column.unit }, column.rule);
      return value && { conditions: { [name]: value } };
    },
  };
};

/** For the distances, groups and conditions under the headings of `createSessionCsv`. */
export const listDetailReaders = (headings: string[]): DetailReader[] =>
  [
    findDistanceReader(headings),
    findGroupReader(headings),
    ...SESSION_CONDITION_FIELDS.map((field) => findConditionReader(headings, field)),
  ].filter((reader) => reader !== undefined);

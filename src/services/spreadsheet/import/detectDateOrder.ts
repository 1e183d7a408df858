import { greatest } from "d3-array";

import { getCellText } from "./getCellText";
import { parseDateCell } from "./parseDateCell";
import type { DateOrder, SourceRow } from "./types";

const DATE_ORDERS: DateOrder[] = ["dayFirst", "monthFirst", "yearFirst"];

/** The text of a date cell, with the day that each valid order gives. */
export type DateReadings = { text: string; readings: { order: DateOrder; day: string }[] };

type DateOrderResult =
  | { order: DateOrder; ambiguousDate?: undefined }
  | { order?: undefined; ambiguousDate: DateReadings };

const readDate = (text: string): DateReadings => ({
  text,
  readings: DATE_ORDERS.flatMap((order) => {
    const day = parseDateCell(text, order)?.day;
    return day ? { order, day } : [];
  }),
});

const countDistinctDays = ({ readings }: DateReadings): number =>
  new Set(readings.map(({ day }) => day)).size;

/**
 * Returns the order that reads every date of the column. If several do so with different results,
 * or the column mixes orders, returns an example for the user to decide on.
 */
export const detectDateOrder = (
  rows: SourceRow[],
  columnIndex: number | undefined,
): DateOrderResult => {
  const texts = new Set(rows.map((row) => getCellText(row, columnIndex)));
  const dates = Array.from(texts, readDate).filter(({ readings }) => readings.length > 0);
  const consistentOrders = DATE_ORDERS.filter((order) =>
    dates.every(({ readings }) => readings.some((reading) => reading.order === order)),
  );
  const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;

  const ambiguousDates = dates
    .map(({ text, readings }) => ({
      text,
      readings: readings.filter(({ order }) => orders.includes(order)),
    }))
    .filter((date) => countDistinctDays(date) > 1);
  const ambiguousDate = greatest(ambiguousDates, countDistinctDays);
  return ambiguousDate ? { ambiguousDate } : { order: orders[0] };
};

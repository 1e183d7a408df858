import { startOfMonth } from "date-fns/startOfMonth";

import { getLogTimestamp, type LogRecord, newestFirstBisector } from "./logRecord";

/** `id` is the timestamp at which the month starts in the device's time zone. */
type LogMonth<Entry> = { id: string; records: Entry[] };
export type MonthItem<Entry> = LogMonth<Entry> | Entry;

export const isLogMonth = <Entry extends LogRecord>(
  item: MonthItem<Entry>,
): item is LogMonth<Entry> => "records" in item;

/**
 * The first `maximumCount` of `records`, which are sorted newest first, each month preceded by its
 * header item. A header holds all records of its month, also those past `maximumCount`.
 */
export const listMonthItems = <Entry extends LogRecord>(
  records: readonly Entry[],
  maximumCount: number,
): MonthItem<Entry>[] => {
  const items: MonthItem<Entry>[] = [];
  let startIndex = 0;

  while (startIndex < Math.min(records.length, maximumCount)) {
    const monthStart = startOfMonth(getLogTimestamp(records[startIndex])).toISOString();
    const endIndex = newestFirstBisector.right(records, monthStart, startIndex + 1);
    items.push(
      { id: monthStart, records: records.slice(startIndex, endIndex) },
      ...records.slice(startIndex, Math.min(endIndex, maximumCount)),
    );
    startIndex = endIndex;
  }
  return items;
};

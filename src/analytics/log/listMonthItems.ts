import { startOfMonth } from "date-fns/startOfMonth";

import { getLogTimestamp, type LogRecord, newestFirstBisector } from "./logRecord";

/** `id` is the timestamp at which the month starts in the device's time zone. */
type LogMonth<Entry> = { id: string; records: Entry[] };
export type MonthItem<Entry> = LogMonth<Entry> | Entry;

export const isLogMonth = <Entry extends LogRecord>(
  item: MonthItem<Entry>,
): item is LogMonth<Entry> => "records" in item;

/** `records`, which are sorted newest first, with a header item before each month. */
export const listMonthItems = <Entry extends LogRecord>(
  records: readonly Entry[],
): MonthItem<Entry>[] => {
  const items: MonthItem<Entry>[] = [];
  let startIndex = 0;

  while (startIndex < records.length) {
    const monthStart = startOfMonth(getLogTimestamp(records[startIndex])).toISOString();
    const endIndex = newestFirstBisector.right(records, monthStart, startIndex + 1);
    const monthRecords = records.slice(startIndex, endIndex);
    items.push({ id: monthStart, records: monthRecords }, ...monthRecords);
    startIndex = endIndex;
  }
  return items;
};

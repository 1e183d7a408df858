import { groups } from "d3-array";
import { format } from "date-fns/format";

import { getLocalDateTime, getLocalMonthIndex, type LogRecord } from "./logRecord";

/** `id` is the local date and time at which the month starts. */
type LogMonth<Entry> = { id: string; records: Entry[] };
export type MonthItem<Entry> = LogMonth<Entry> | Entry;

export const isLogMonth = <Entry extends LogRecord>(
  item: MonthItem<Entry>,
): item is LogMonth<Entry> => "records" in item;

/** `records`, which are sorted newest first, with a header item before each month. */
export const listMonthItems = <Entry extends LogRecord>(
  records: readonly Entry[],
): MonthItem<Entry>[] =>
  groups(records, getLocalMonthIndex)
    .sort(([firstIndex], [secondIndex]) => secondIndex - firstIndex)
    .flatMap(([, monthRecords]) => [
      {
        id: format(getLocalDateTime(monthRecords[0]), "yyyy-MM-'01T00:00'"),
        records: monthRecords,
      },
      ...monthRecords,
    ]);

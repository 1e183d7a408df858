import type { FieldEntry, ShootingSession } from "../../validation";

export type LogRecord = ShootingSession | FieldEntry;

const INDEX_DIGIT_COUNT = 7;

export const getLogTimestamp = (record: LogRecord): string =>
  "time" in record ? record.time : record.date;

/**
 * Of two records with the same timestamp, the later in `records` comes first. It sorts text keys
 * because a comparator callback takes several times as long without a JIT.
 */
export const sortNewestFirst = <Entry extends LogRecord>(records: Iterable<Entry>): Entry[] => {
  const entries = [...records];

  return entries
    .map((entry, index) => getLogTimestamp(entry) + String(index).padStart(INDEX_DIGIT_COUNT, "0"))
    .sort()
    .reverse()
    .map((sortKey) => entries[Number(sortKey.slice(-INDEX_DIGIT_COUNT))]);
};

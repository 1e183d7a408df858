import { getLogTimestamp, type LogRecord, newestFirstBisector } from "./logRecord";

const INDEX_DIGIT_COUNT = 7;

/** Sorts text keys of timestamp and index, because a comparator callback is slow without a JIT. */
const sortNewestFirst = <Entry extends LogRecord>(records: Entry[]): Entry[] =>
  records
    .map((entry, index) => getLogTimestamp(entry) + String(index).padStart(INDEX_DIGIT_COUNT, "0"))
    .sort()
    .reverse()
    .map((sortKey) => records[Number(sortKey.slice(-INDEX_DIGIT_COUNT))]);

type Selector<Entry> = (records: ReadonlyMap<string, Entry>) => readonly Entry[];

/** A memoised sort of a collection. A single added or edited record is inserted without sorting. */
export const createNewestFirstSelector = <Entry extends LogRecord>(): Selector<Entry> => {
  let previousRecords: ReadonlyMap<string, Entry> = new Map();
  let sortedRecords: Entry[] = [];

  return (records) => {
    if (records === previousRecords) return sortedRecords;

    const allRecords = [...records.values()];
    const changedRecords = allRecords.filter((record) => previousRecords.get(record.id) !== record);
    if (changedRecords.length > 1) {
      sortedRecords = sortNewestFirst(allRecords);
    } else {
      sortedRecords = sortedRecords.filter((record) => records.get(record.id) === record);
      for (const record of changedRecords) {
        const index = newestFirstBisector.left(sortedRecords, getLogTimestamp(record));
        sortedRecords.splice(index, 0, record);
      }
    }
    previousRecords = records;
    return sortedRecords;
  };
};

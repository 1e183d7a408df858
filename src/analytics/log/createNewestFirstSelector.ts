import { getLogTimestamp, type LogRecord, newestFirstBisector } from "./logRecord";

const INDEX_DIGIT_COUNT = 7;

/** Sorts text keys of timestamp and index, because a comparator callback is slow without a JIT. */
const sortNewestFirst = <Entry extends LogRecord>(records: Entry[]): Entry[] =>
  records
    .map((entry, index) => getLogTimestamp(entry) + String(index).padStart(INDEX_DIGIT_COUNT, "0"))
    .sort()
    .reverse()
    .map((sortKey) => records[Number(sortKey.slice(-INDEX_DIGIT_COUNT))]);

/** The parts of two arrays that remain without their common prefix and suffix. */
const findDifference = <Item>(
  before: Item[],
  after: Item[],
): { removed: Item[]; added: Item[] } => {
  let startIndex = 0;
  let beforeEndIndex = before.length;
  let afterEndIndex = after.length;

  while (startIndex < beforeEndIndex && before[startIndex] === after[startIndex]) startIndex += 1;
  while (
    Math.min(beforeEndIndex, afterEndIndex) > startIndex &&
    before[beforeEndIndex - 1] === after[afterEndIndex - 1]
  ) {
    beforeEndIndex -= 1;
    afterEndIndex -= 1;
  }
  return {
    removed: before.slice(startIndex, beforeEndIndex),
    added: after.slice(startIndex, afterEndIndex),
  };
};

type Selector<Entry> = (collection: ReadonlyMap<string, Entry>) => readonly Entry[];

/** A memoised sort of a collection. A change of a single record is applied without sorting. */
export const createNewestFirstSelector = <Entry extends LogRecord>(): Selector<Entry> => {
  let previousCollection: ReadonlyMap<string, Entry> = new Map();
  let sortedRecords: Entry[] = [];

  return (collection) => {
    if (collection === previousCollection) return sortedRecords;

    const records = [...collection.values()];
    const { removed, added } = findDifference([...previousCollection.values()], records);
    if (removed.length > 1 || added.length > 1) {
      sortedRecords = sortNewestFirst(records);
    } else {
      sortedRecords = [...sortedRecords];
      for (const record of removed) sortedRecords.splice(sortedRecords.indexOf(record), 1);
      for (const record of added) {
        const index = newestFirstBisector.left(sortedRecords, getLogTimestamp(record));
        sortedRecords.splice(index, 0, record);
      }
    }
    previousCollection = collection;
    return sortedRecords;
  };
};

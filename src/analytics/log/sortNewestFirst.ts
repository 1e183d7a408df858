import { descending } from "d3-array";

import { type DatedRecord, getRecordTimestamp } from "./logRecord";

export const sortNewestFirst = <Entry extends DatedRecord>(records: Iterable<Entry>): Entry[] =>
  [...records].sort((first, second) =>
    descending(getRecordTimestamp(first), getRecordTimestamp(second)),
  );

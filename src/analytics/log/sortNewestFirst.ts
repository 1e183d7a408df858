import { descending } from "d3-array";

import { getLogTimestamp, type LogRecord } from "./logRecord";

export const sortNewestFirst = <Entry extends LogRecord>(records: Iterable<Entry>): Entry[] =>
  [...records].sort((first, second) => descending(getLogTimestamp(first), getLogTimestamp(second)));

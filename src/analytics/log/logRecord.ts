import { bisector, descending } from "d3-array";

import type { FieldEntry, ShootingSession } from "../../validation";

export type LogRecord = ShootingSession | FieldEntry;

export const getLogTimestamp = (record: LogRecord): string =>
  "time" in record ? record.time : record.date;

/** Finds a timestamp among records that are sorted newest first. */
export const newestFirstBisector = bisector((record: LogRecord, timestamp: string) =>
  descending(getLogTimestamp(record), timestamp),
);

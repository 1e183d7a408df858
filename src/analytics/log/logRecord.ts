import { addMinutes } from "date-fns/addMinutes";

import { type FieldEntry, getDeviceUtcOffsetMinutes, type ShootingSession } from "../../validation";

export type LogRecord = ShootingSession | FieldEntry;

export const getLogTimestamp = (record: LogRecord): string =>
  "time" in record ? record.time : record.date;

/** "2026-09-30T17:30". It names no zone, so date-fns formats it unchanged on any device. */
export const convertToLocalDateTime = (
  timestamp: string,
  utcOffsetMinutes: number = getDeviceUtcOffsetMinutes(timestamp),
): string =>
  addMinutes(timestamp, utcOffsetMinutes).toISOString().slice(0, "yyyy-MM-ddTHH:mm".length);

/** The date and time where `record` happened. Everything that shows or groups by date uses it. */
export const getLocalDateTime = (record: LogRecord): string =>
  convertToLocalDateTime(getLogTimestamp(record), record.utcOffsetMinutes);

/** "2026-09". */
export const getLocalMonth = (record: LogRecord): string =>
  getLocalDateTime(record).slice(0, "yyyy-MM".length);

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { type FieldEntry, getDeviceUtcOffsetMinutes, type ShootingSession } from "../../validation";

export type LogRecord = ShootingSession | FieldEntry;

/** A field entry has a `time`, and every other record a `date`. */
export type DatedRecord = ({ date: string } | { time: string }) & { utcOffsetMinutes?: number };

export const getRecordTimestamp = (record: DatedRecord): string =>
  "time" in record ? record.time : record.date;

/** The UTC fields of the result are the local date and time. */
const addUtcOffset = (timestamp: string, utcOffsetMinutes: number | undefined): Date =>
  new Date(
    Date.parse(timestamp) +
      (utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(timestamp)) * millisecondsInMinute,
  );

/** "2026-09-30T17:30". It names no zone, so date-fns formats it unchanged on any device. */
export const convertToLocalDateTime = (timestamp: string, utcOffsetMinutes?: number): string =>
  addUtcOffset(timestamp, utcOffsetMinutes).toISOString().slice(0, "yyyy-MM-ddTHH:mm".length);

/** The date and time where `record` happened. Everything that shows or groups by date uses it. */
export const getLocalDateTime = (record: DatedRecord): string =>
  convertToLocalDateTime(getRecordTimestamp(record), record.utcOffsetMinutes);

/** The number of days from 1 January 1970 to the local day of `timestamp`. */
export const getLocalDayIndex = (timestamp: string, utcOffsetMinutes?: number): number =>
  Math.floor(addUtcOffset(timestamp, utcOffsetMinutes).getTime() / millisecondsInDay);

/** The number of months from January of year 0 to the month in which `record` happened. */
export const getLocalMonthIndex = (record: DatedRecord): number => {
  const date = addUtcOffset(getRecordTimestamp(record), record.utcOffsetMinutes);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
};

import { findMonthNumber, parseTimeOfDay } from "../../tables";
import type { DateOrder } from "./types";

/** `day` is "2025-03-08" and `time` is "14:30", both as written, in no time zone. */
type ParsedDate = { day: string; time?: string; utcOffsetMinutes?: number };

type DayParts = [year: string, month: string | number, day: string];

const MINIMUM_YEAR = 1900;
const MAXIMUM_YEAR = 2099;
/** As in POSIX, the two-digit years from this one are in the 1900s. */
const CENTURY_PIVOT = 69;

/** Matches from the time of day to the end of the cell. */
const TIME_SUFFIX_PATTERN = /(?:T|\s)(\d{1,2}:\d\d.*)$/;
const UTC_OFFSET_PATTERN = /([+-])(0\d|1[0-4]):?([0-5]\d)?(?: \(.*\))?$|(?:Z|UTC|GMT)$/;
const NUMERIC_DAY_PATTERN = /^\D*(\d{1,4})([-/. ]) ?(\d{1,2})\2 ?(\d{1,4})\D*$/;

const expandYear = (text: string): number =>
  text.length === 2 ? Number(text) + (Number(text) < CENTURY_PIVOT ? 2000 : 1900) : Number(text);

const formatUtcDay = (date: Date): string => date.toISOString().slice(0, "yyyy-MM-dd".length);

const formatValidDay = ([yearText, month, day]: DayParts): string | undefined => {
  const year = expandYear(yearText);
  const monthIndex = Number(month) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(day)));
  const isCalendarDay = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(day);
  return isCalendarDay && year >= MINIMUM_YEAR && year <= MAXIMUM_YEAR
    ? formatUtcDay(date)
    : undefined;
};

/** "8 Mar 2025", "Saturday, March 8th, 2025", "08-Mar-25" or "2025-Mar-08". */
const splitNamedMonthDay = (text: string): DayParts | undefined => {
  // A weekday precedes the month, and "mardi" starts like March.
  const month = text
    .split(/[\s\d]+/)
    .map(findMonthNumber)
    .findLast(Boolean);
  const numbers = text.match(/\d+/g);
  if (!month || numbers?.length !== 2) return undefined;

  const [first, second] = numbers;
  return first.length === 4 ? [first, month, second] : [second, month, first];
};

const splitDay = (text: string, order: DateOrder): DayParts | undefined => {
  if (/^\d{8}$/.test(text)) return [text.slice(0, 4), text.slice(4, 6), text.slice(6)];

  const match = NUMERIC_DAY_PATTERN.exec(text);
  if (!match) return splitNamedMonthDay(text);

  const [, first, separator, second, third] = match;
  if (first.length === 4) return [first, second, third];
  if (order === "dayFirst") return [third, second, first];
  if (order === "monthFirst") return [third, first, second];
  // A two-digit year comes first only in the short ISO form, "25-03-08".
  return separator === "-" ? [first, second, third] : undefined;
};

const parseDay = (text: string, order: DateOrder): string | undefined => {
  // A date cell that lost its format holds the number of days since 30 December 1899.
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return formatUtcDay(new Date(Date.UTC(1899, 11, 30 + parseInt(text, 10))));
  }
  const parts = splitDay(text, order);
  return parts && formatValidDay(parts);
};

const parseUtcOffsetMinutes = (timeText: string): number | undefined => {
  const match = UTC_OFFSET_PATTERN.exec(timeText);
  if (!match) return undefined;

  const [, sign, hours = "0", minutes = "0"] = match;
  const magnitudeMinutes = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? 0 - magnitudeMinutes : magnitudeMinutes;
};

/** The first time of day in `text` as "14:30", if it is a valid one. */
export const parseTimeCell = (text: string): string | undefined =>
  parseTimeOfDay(text)?.match(/^([01]\d|2[0-3]):[0-5]\d/)?.[0];

/** `order` applies only to a numeric date that does not start with a four-digit year. */
export const parseDateCell = (text: string, order: DateOrder): ParsedDate | undefined => {
  const [dayText, timeText = ""] = text.split(TIME_SUFFIX_PATTERN);
  const day = parseDay(dayText.trim(), order);
  if (!day) return undefined;
  return { day, time: parseTimeCell(timeText), utcOffsetMinutes: parseUtcOffsetMinutes(timeText) };
};

import { findMonthNumber, parseTimeOfDay, removeTimeOfDay } from "../tables";

const padNumber = (value: string | number): string => String(value).padStart(2, "0");

const formatIsoDay = (year: string, month: string | number, day: string): string =>
  [year, month, day].map(padNumber).join("-");

/** Reads an ISO day, LabRadar's "04-27-2022", and ShotView's "8. Februar 2025" in any order. */
const parseDay = (text: string): string | undefined => {
  const isoDay = /\d{4}-\d\d-\d\d/.exec(text);
  if (isoDay) return isoDay[0];

  const monthFirstDay = /(\d\d)-(\d\d)-(\d{4})/.exec(text);
  if (monthFirstDay) return formatIsoDay(monthFirstDay[3], monthFirstDay[1], monthFirstDay[2]);

  const year = /\b\d{4}\b/.exec(text);
  const month = findMonthNumber(text);
  const day = /\b\d{1,2}\b/.exec(text);
  return year && month && day ? formatIsoDay(year[0], month, day[0]) : undefined;
};

/** The day and the time in `text`, as "2025-02-08 10:26:00". `undefined` unless it has both. */
export const parseDayAndTime = (text: string): string | undefined => {
  const day = parseDay(removeTimeOfDay(text));
  const time = parseTimeOfDay(text);
  return day && time && `${day} ${time}`;
};

const TIME_PATTERN = /\b(\d{1,2}):(\d\d)(?::(\d\d))?(?:\s*([ap])\.?\s?m\b)?/i;

/** English, German, French, Spanish, Italian, Portuguese, Dutch and Scandinavian month names. */
const MONTH_PATTERNS = [
  /\b(jan|ene|gen)/i,
  /\bf[eé][bv]/i,
  /\bm(ar|är|aa)/i,
  /\ba[pbv]r/i,
  /\bm(a[yijg]|ei)/i,
  /\b(jun|juin|giu)/i,
  /\b(jul|juil|lug)/i,
  /\ba(ug|o[uû]|go)/i,
  /\bse[pt]/i,
  /\bo[cktu]t/i,
  /\bnov/i,
  /\bd[eéi][czs]/i,
];

const padNumber = (value: string | number): string => String(value).padStart(2, "0");

const formatIsoDay = (year: string, month: string | number, day: string): string =>
  [year, month, day].map(padNumber).join("-");

/** The first time of day in `text`, as "13:41:26". */
export const parseTimeOfDay = (text: string): string | undefined => {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;

  const [, hourText, minute, second = "0", period] = match;
  const hour = period ? (Number(hourText) % 12) + (/p/i.test(period) ? 12 : 0) : hourText;
  return [hour, minute, second].map(padNumber).join(":");
};

/** Reads an ISO day, LabRadar's "04-27-2022", and ShotView's "8. Februar 2025" in any order. */
const parseDay = (text: string): string | undefined => {
  const isoDay = /\d{4}-\d\d-\d\d/.exec(text);
  if (isoDay) return isoDay[0];

  const monthFirstDay = /(\d\d)-(\d\d)-(\d{4})/.exec(text);
  if (monthFirstDay) return formatIsoDay(monthFirstDay[3], monthFirstDay[1], monthFirstDay[2]);

  const year = /\b\d{4}\b/.exec(text);
  const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
  const day = /\b\d{1,2}\b/.exec(text);
  return year && month && day ? formatIsoDay(year[0], month, day[0]) : undefined;
};

/** The day and the time in `text`, as "2025-02-08 10:26:00". `undefined` unless it has both. */
export const parseDayAndTime = (text: string): string | undefined => {
  const day = parseDay(text.replace(TIME_PATTERN, ""));
  const time = parseTimeOfDay(text);
  return day && time && `${day} ${time}`;
};

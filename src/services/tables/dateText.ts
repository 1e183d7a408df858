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

/** 1 for January, or 0 if `text` names no month. */
export const findMonthNumber = (text: string): number =>
  MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;

/** The first time of day in `text`, as "13:41:26". */
export const parseTimeOfDay = (text: string): string | undefined => {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;

  const [, hourText, minute, second = "0", period] = match;
  const hour = period ? (Number(hourText) % 12) + (/p/i.test(period) ? 12 : 0) : hourText;
  return [hour, minute, second].map((part) => String(part).padStart(2, "0")).join(":");
};

export const removeTimeOfDay = (text: string): string => text.replace(TIME_PATTERN, "");

import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

/** The device's own order, then those of spreadsheets. */
const DAY_ORDERS = ["MMMM d", "d MMMM", "d M", "M d"];
const TIME_FORMATS = ["h:mm.ss a", "h:mm:ss a", "H:mm:ss"];

/** `undefined` unless all of `inputFormats` that match `text` give the same result. */
const reformatText = (
  text: string,
  inputFormats: readonly string[],
  outputFormat: string,
): string | undefined => {
  const readings = inputFormats
    .map((inputFormat) => parse(text, inputFormat, new Date()))
    .filter(isValid)
    .map((date) => format(date, outputFormat));
  return new Set(readings).size === 1 ? readings[0] : undefined;
};

/** "2026-09-12". An ambiguous date, such as 12/09/2026, is `undefined`, so the import asks for it. */
export const parseTitleDate = (text: string): string | undefined => {
  const words = text.replace(/[\s,./-]+/g, " ");
  const yearFormat = /\d{4}$/.test(words) ? "yyyy" : "yy";
  const inputFormats = /^\d{4}/.test(words)
    ? ["yyyy M d"]
    : DAY_ORDERS.map((order) => `${order} ${yearFormat}`);
  return reformatText(words, inputFormats, "yyyy-MM-dd");
};

/** "13:53:24". */
export const parseShotTime = (text: string): string | undefined =>
  reformatText(text.replace(/\s+/g, " "), TIME_FORMATS, "HH:mm:ss");

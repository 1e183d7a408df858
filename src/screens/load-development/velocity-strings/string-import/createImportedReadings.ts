import { isFuture } from "date-fns/isFuture";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { createReadings } from "../../../../analytics";
import { i18n } from "../../../../i18n";
import type { ImportedReadings } from "../../../../types/routes/velocityStrings";
import {
  changeQuantityUnit,
  MAXIMUM_STRING_READING_COUNT,
  MINIMUM_STRING_READING_COUNT,
  VELOCITY_RULE,
} from "../../../../validation";
import type { NamedSeries } from "../../chronograph-import/importSource";

/** A time without a day is invalid, and a future one comes from a clock that was never set. */
const parseStartTime = (startTime = ""): string | undefined => {
  const date = parseISO(startTime);
  return isValid(date) && !isFuture(date) ? date.toISOString() : undefined;
};

/** Joins `series` into one string, with the unit and the start of the first. */
export const createImportedReadings = (series: readonly NamedSeries[]): ImportedReadings => {
  const [{ unit, startTime }] = series;
  const readings = createReadings(series);
  const texts = readings.flatMap(({ velocity, suspectReason }) =>
    velocity && suspectReason !== "out-of-range"
      ? changeQuantityUnit(velocity, VELOCITY_RULE, unit).text
      : [],
  );
  return {
    unit,
    texts,
    skippedCount: readings.length - texts.length,
    date: parseStartTime(startTime),
  };
};

export const findReadingCountError = (series: readonly NamedSeries[]): string | undefined => {
  const count = createImportedReadings(series).texts.length;
  const range = { minimum: MINIMUM_STRING_READING_COUNT, maximum: MAXIMUM_STRING_READING_COUNT };
  return count < range.minimum || count > range.maximum
    ? i18n.t("velocityStrings.import.readingCount", { count, ...range })
    : undefined;
};

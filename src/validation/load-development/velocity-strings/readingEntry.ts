import { i18n } from "../../../i18n";
import { changeQuantityUnit, type FieldResult, parseQuantityField } from "../../fields";
import { VELOCITY_RULE } from "../../rifles";
import { MAXIMUM_STRING_READING_COUNT } from "./velocityString";

/** The readings in an editor, with the text that is being typed. */
export type ReadingEntry = {
  unit: (typeof VELOCITY_RULE.units)[number];
  readings: { text: string; isExcluded: boolean }[];
  pendingText: string;
  /** The reading that `pendingText` replaces. Without it, `pendingText` is appended. */
  selectedIndex?: number;
};

/** A comma separates readings unless it is decimal ("856,5") or groups thousands ("2,810"). */
const SEPARATOR_PATTERN = /[,;]*\s+|;|,$/;
const COMMA_LIST_PATTERN = /^\d{3,4}(\.\d+)?(,\d{3,4}(\.\d+)?)+$/;

const splitReadings = (text: string): string[] =>
  text
    .replace(/(^|[\s;])(\d)[ \u00a0\u202f](?=\d{3})/g, "$1$2")
    .replace(/(\d) +(?=[a-z])/gi, "$1")
    .split(SEPARATOR_PATTERN)
    .flatMap((part) => (COMMA_LIST_PATTERN.test(part) ? part.split(",") : part))
    .filter(Boolean);

const parseReadings = ({ pendingText, unit }: ReadingEntry): FieldResult<string[]> => {
  const parts = splitReadings(pendingText);
  const texts: string[] = [];
  for (const text of parts) {
    const { value, error } = parseQuantityField({ text, unit }, VELOCITY_RULE);
    if (error !== undefined) {
      return {
        error: parts.length > 1 ? i18n.t("velocityStrings.errors.part", { text, error }) : error,
      };
    }
    texts.push(changeQuantityUnit(value, VELOCITY_RULE, unit).text);
  }
  return { value: texts };
};

/** Moves `pendingText`, which can be a pasted list, into the readings. Blank text changes none. */
export const commitPendingText = (entry: ReadingEntry): FieldResult<ReadingEntry> => {
  const { value: texts, error } = parseReadings(entry);
  if (error !== undefined) return { error };

  const { unit, selectedIndex = entry.readings.length } = entry;
  const isExcluded = entry.readings.at(selectedIndex)?.isExcluded ?? false;
  const readings = [
    ...entry.readings.slice(0, selectedIndex),
    ...texts.map((text) => ({ text, isExcluded })),
    ...entry.readings.slice(texts.length > 0 ? selectedIndex + 1 : selectedIndex),
  ];
  return readings.length > MAXIMUM_STRING_READING_COUNT
    ? { error: i18n.t("velocityStrings.errors.tooMany", { maximum: MAXIMUM_STRING_READING_COUNT }) }
    : { value: { unit, readings, pendingText: "" } };
};

export const removeSelectedReading = ({
  unit,
  readings,
  selectedIndex,
}: ReadingEntry): ReadingEntry => ({
  unit,
  readings: readings.filter((_, index) => index !== selectedIndex),
  pendingText: "",
});

import type { Row, Sheet } from "../../tables";
import { ChronographFileError } from "../ChronographFileError";
import { isTypicalVelocity, parseVelocity } from "../parseVelocity";
import type { ChronographSeries } from "../types";
import { isVelocityLabel, resolveVelocityUnit } from "../velocityUnit";

type Entry = { rowNumber: number; text: string };

const MAXIMUM_TITLE_ROW_COUNT = 10;
const RECOGNITION_SAMPLE_SIZE = 100;

const DATE_PREFIX_PATTERN = /^\d+([-/.])\d+\1\d/;
/** Three digits after an optional shot number or thousands digit: "856", "2,810", "1; 856". */
const VELOCITY_PREFIX_PATTERN = /^[-+~*(]?(\d+\W*)?\d{3}/;
/** A number that has a word before it: "about 2810". */
const QUALIFIED_VELOCITY_PATTERN = /^[a-z.]+ \d{3,4}([.,]\d+)?$/i;
/** A short or mistyped number, a missed shot or a spreadsheet error: "95", "28l0", "-", "#REF!". */
const SINGLE_TOKEN_PATTERN = /^(\d[\w.,]{0,5}(\s*(fps|m\/s))?|-|nan|n\/a|inf(inity)?|#[a-z]\S+)$/i;
const SHOT_PATTERNS = [VELOCITY_PREFIX_PATTERN, QUALIFIED_VELOCITY_PATTERN, SINGLE_TOKEN_PATTERN];

/** Captures the velocity of "1,856" or "1. 856". */
const NUMBERED_ENTRY_PATTERN = /^\d{1,3}(?:[.):]\s|[,;\s])\s*(0|[1-9],?\d.*)$/;
/** "856,858" is one velocity or two, and "1,2800" is a numbered shot in an unnumbered list. */
const ADJACENT_NUMBERS_PATTERN = /^(\d{2,},\d{3}|\d,\d{4})/;

/** A spreadsheet pads each row with delimiters up to the width of the widest one. */
const createEntry = ({ rowNumber, cells }: Row, delimiter: string): Entry => {
  const parts = cells.filter(Boolean).join(delimiter).normalize("NFKC").split(/[",]/);
  return {
    rowNumber,
    text: parts
      .filter((part) => part.trim())
      .join(",")
      .trim(),
  };
};

const isVelocityEntry = ({ text }: Entry): boolean => isTypicalVelocity(text);

/** "6.5 Creedmoor" is a title, but "2810 cold bore" can be a shot and must not be skipped. */
const isTitle = ({ text }: Entry): boolean =>
  DATE_PREFIX_PATTERN.test(text) || !SHOT_PATTERNS.some((pattern) => pattern.test(text));

/** Leading integers that start with one digit and rise on every row are shot numbers. */
const removeShotNumbers = (entries: Entry[]): Entry[] => {
  const isNumbered = entries.every(({ text }, index) => {
    if (!NUMBERED_ENTRY_PATTERN.test(text)) return false;
    const shotNumber = parseInt(text, 10);
    return index === 0 ? shotNumber < 10 : shotNumber > parseInt(entries[index - 1].text, 10);
  });
  if (!isNumbered || entries.length === 1) return entries;

  // "1,856" and "2,858" are also velocities with a thousands separator.
  if (entries.every(isVelocityEntry))
    throw new ChronographFileError("ambiguousVelocity", entries[0]);
  return entries.map((entry) => ({
    ...entry,
    text: entry.text.replace(NUMBERED_ENTRY_PATTERN, "$1"),
  }));
};

const hasVelocityMajority = (entries: Entry[]): boolean => {
  const sample = entries.filter(({ text }) => /[1-9]/.test(text)).slice(0, RECOGNITION_SAMPLE_SIZE);
  return sample.length > 0 && sample.filter(isVelocityEntry).length >= sample.length / 2;
};

/** Under "Velocity,Temperature", the comma of "2810,21" separates two columns. */
const hasTwoColumns = (header: Entry | undefined, entries: Entry[]): boolean =>
  /^[^,]+,[^,\d\s][^,]*$/.test(header?.text ?? "") &&
  entries.every(({ text }) => text.includes(","));

const parseEntry = (entry: Entry): number | null => {
  if (ADJACENT_NUMBERS_PATTERN.test(entry.text)) {
    throw new ChronographFileError("ambiguousVelocity", entry);
  }
  return parseVelocity(entry.text, entry.rowNumber);
};

/** Optional title rows, then one velocity per row. `undefined` if the sheet is something else. */
export const readPlainList = ({
  name,
  rows,
  delimiter = ";",
}: Sheet): ChronographSeries | undefined => {
  const allEntries = rows
    .map((row) => createEntry(row, delimiter))
    .filter(({ text }) => !/^(-{3,})?$/.test(text));
  const titleCount = allEntries.findIndex((entry) => !isTitle(entry));
  if (titleCount === -1 || titleCount > MAXIMUM_TITLE_ROW_COUNT) return undefined;

  const titles = allEntries.slice(0, titleCount);
  const body = allEntries.slice(titleCount);
  if (hasTwoColumns(titles.at(-1), body)) return undefined;

  const entries = removeShotNumbers(body);
  if (!hasVelocityMajority(entries)) return undefined;

  const unitEntries = [...titles.filter(({ text }) => isVelocityLabel(text)), ...entries];
  return {
    name,
    unit: resolveVelocityUnit(unitEntries.map(({ text }) => text)),
    velocities: entries.map(parseEntry),
  };
};

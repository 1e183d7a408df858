import { parse } from "papaparse";

import { ChronographFileError } from "./ChronographFileError";
import { createSheet } from "./createSheet";
import { findDeviceFormat } from "./formats/findDeviceFormat";
import { BYTES_PER_MB, MAXIMUM_CSV_BYTES, MAXIMUM_CSV_ROW_COUNT } from "./limits";
import type { Sheet } from "./types";

const DELIMITERS = [";", "\t", ",", "|"];
/** In a plain list, a comma can belong to the number. */
const PLAIN_LIST_DELIMITER = ";";
const HEADER_SEARCH_LINE_COUNT = 200;

const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ChronographFileError("notUtf8");
  }
};

/** Lines are parsed singly, so that an unescaped inch mark in a note cannot hide later shots. */
const parseLine = (line: string, delimiter: string): string[] =>
  parse<string[]>(line, { delimiter, newline: "\n" }).data[0] ?? [];

/** Titles and summaries mislead papaparse's own detection, so the first header decides. */
const findDelimiter = (lines: string[]): string => {
  for (const line of lines.slice(0, HEADER_SEARCH_LINE_COUNT)) {
    const delimiter = DELIMITERS.find(
      (candidate) =>
        line.includes(candidate) &&
        findDeviceFormat(
          parseLine(line, candidate)
            .map((cell) => cell.trim())
            .filter(Boolean),
        ),
    );
    if (delimiter) return delimiter;
  }
  return PLAIN_LIST_DELIMITER;
};

export const readCsvSheet = (bytes: Uint8Array): Sheet => {
  if (bytes.length > MAXIMUM_CSV_BYTES) {
    throw new ChronographFileError("fileTooLarge", { limitMb: MAXIMUM_CSV_BYTES / BYTES_PER_MB });
  }

  // LabRadar pads its lines with NUL bytes, and ShotView repeats the BOM within the file.
  const lines = decodeText(bytes)
    .replace(/[\0\uFEFF]/g, "")
    .trimEnd()
    .split(/\r\n|\r|\n/);
  if (lines.length > MAXIMUM_CSV_ROW_COUNT) {
    throw new ChronographFileError("tooManyRows", { limit: MAXIMUM_CSV_ROW_COUNT });
  }

  const delimiter = findDelimiter(lines);
  const grid = lines.map((line) => parseLine(line, delimiter));
  return { ...createSheet(null, grid), delimiter };
};

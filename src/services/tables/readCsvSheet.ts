import { parse, type ParseResult } from "papaparse";

import { createSheet } from "./createSheet";
import { BYTES_PER_MB, MAXIMUM_CSV_ROW_COUNT } from "./limits";
import { TableFileError } from "./TableFileError";
import type { Sheet, TableFormat } from "./types";

const DELIMITERS = [";", "\t", ",", "|"];
const HEADER_SEARCH_LINE_COUNT = 200;

const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TableFileError("notUtf8");
  }
};

const parseText = (text: string, delimiter: string): ParseResult<string[]> =>
  parse<string[]>(text, { delimiter, newline: "\n" });

const parseLine = (line: string, delimiter: string): string[] =>
  parseText(line, delimiter).data[0] ?? [];

const listLabels = (line: string, delimiter: string): string[] =>
  parseLine(line, delimiter)
    .map((cell) => cell.trim())
    .filter(Boolean);

/**
 * Titles and summaries mislead papaparse's own detection, so a header decides. A title can read like
 * a header, so the first one whose delimiter is also in the next line is preferred.
 */
const findDelimiter = (lines: string[], { isHeader, defaultDelimiter }: TableFormat): string => {
  const filledLines = lines.slice(0, HEADER_SEARCH_LINE_COUNT).filter((line) => line.trim());
  let firstDelimiter: string | undefined;
  for (const [index, line] of filledLines.entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) => line.includes(candidate) && isHeader(listLabels(line, candidate)),
    );
    if (delimiter && filledLines.at(index + 1)?.includes(delimiter)) return delimiter;
    firstDelimiter ??= delimiter;
  }
  return firstDelimiter ?? defaultDelimiter;
};

const hasUnpairedQuote = (line: string): boolean => line.split('"').length % 2 === 0;

/**
 * The lines of the row that starts at `startIndex`. They are several only if together they are one
 * well-formed row, so that an unescaped inch mark in a note cannot hide the rows after it.
 */
const listRowLines = (lines: string[], startIndex: number, delimiter: string): string[] => {
  const firstLine = lines[startIndex];
  if (!hasUnpairedQuote(firstLine)) return [firstLine];

  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !hasUnpairedQuote(lines[endIndex])) endIndex += 1;
  const rowLines = lines.slice(startIndex, endIndex + 1);
  const { data, errors } = parseText(rowLines.join("\n"), delimiter);
  return data.length === 1 && errors.length === 0 ? rowLines : [firstLine];
};

/** Counts the rows before it parses their cells, so that too many are refused at once. */
const parseGrid = (lines: string[], delimiter: string): string[][] => {
  const rowTexts: string[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    if (rowTexts.length === MAXIMUM_CSV_ROW_COUNT) {
      throw new TableFileError("tooManyRows", MAXIMUM_CSV_ROW_COUNT);
    }
    const rowLines = listRowLines(lines, lineIndex, delimiter);
    rowTexts.push(rowLines.join("\n"));
    lineIndex += rowLines.length;
  }
  return rowTexts.map((text) => parseLine(text, delimiter));
};

export const readCsvSheet = (bytes: Uint8Array, format: TableFormat): Sheet => {
  if (bytes.length > format.maximumTextMb * BYTES_PER_MB) {
    throw new TableFileError("fileTooLarge", format.maximumTextMb);
  }

  // LabRadar pads its lines with NUL bytes, and ShotView repeats the BOM within the file.
  const lines = decodeText(bytes)
    .replace(/[\0\uFEFF]/g, "")
    .trimEnd()
    .split(/\r\n|\r|\n/);
  const delimiter = findDelimiter(lines, format);
  return { ...createSheet(null, parseGrid(lines, delimiter)), delimiter };
};

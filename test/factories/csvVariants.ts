import { parse, unparse } from "papaparse";

import { createWorkbook } from "./workbook";

const replaceLineEnds = (text, lineEnd) => text.replace(/\r?\n/g, lineEnd);

const parseGrid = (text) =>
  parse(text.replace(/[\0\uFEFF]/g, "").replace(/^sep=;\s*/, ""), {
    delimiter: text.startsWith("sep=;") ? ";" : ",",
  }).data;

const convertToDecimalComma = (cell) =>
  /^\s*-?[\d,]+\.\d+\s*$/.test(cell) ? cell.replaceAll(",", "").replace(".", ",") : cell;

/** The ways in which an editor or a spreadsheet saves CSV text again. */
export const CSV_VARIANTS = {
  "LF line ends": (text) => replaceLineEnds(text, "\n"),
  "CRLF line ends": (text) => replaceLineEnds(text, "\r\n"),
  "CR line ends": (text) => replaceLineEnds(text, "\r"),
  "a BOM": (text) => `\uFEFF${text}`,
  "blank rows": (text) => replaceLineEnds(`\n${text}\n`, "\n\n"),
  "title rows": (text) => `Range day, 12 May 2026\nLoad test; second barrel\n\n${text}`,
  tabs: (text) => unparse(parseGrid(text), { delimiter: "\t" }),
  "quoted cells": (text) => unparse(parseGrid(text), { quotes: true }),
  "blank columns": (text) => unparse(parseGrid(text).map((cells) => ["", ...cells, "", ""])),
  "semicolons and decimal commas": (text) =>
    unparse(
      parseGrid(text).map((cells) => cells.map(convertToDecimalComma)),
      { delimiter: ";" },
    ),
  "the XLSX format": (text) => createWorkbook({ Sheet1: parseGrid(text) }),
};

import { unparse } from "papaparse";

import { escapeCellText } from "../cellEscaping";
import type { CsvCell, CsvTable } from "./csvTable";

/** Without it, Excel decodes the file with the system's code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** A spreadsheet set to another delimiter would split unquoted text at one of these. */
const DELIMITER_PATTERN = /[,;\t]/;

const formatCell = (cell: CsvCell, decimalSeparator: string): string => {
  if (typeof cell === "string") return escapeCellText(cell);
  if (typeof cell === "number") return String(cell).replace(".", decimalSeparator);
  if (Array.isArray(cell))
    return cell.map((figure) => formatCell(figure, decimalSeparator)).join(" | ");
  return cell?.isoText ?? "";
};

/** Where the decimal separator is a comma, Excel expects semicolons between cells. */
export const formatCsv = ({ headings, rows }: CsvTable, decimalSeparator: "." | ","): string => {
  const grid = [headings, ...rows].map((cells) =>
    cells.map((cell) => formatCell(cell, decimalSeparator)),
  );
  const text = unparse(grid, {
    delimiter: decimalSeparator === "," ? ";" : ",",
    quotes: (cellText: string) => DELIMITER_PATTERN.test(cellText),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
};

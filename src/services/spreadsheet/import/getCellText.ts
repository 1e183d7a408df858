import { unescapeCellText } from "../cellEscaping";
import type { SourceRow } from "./types";

/** "" if `columnIndex` is absent or past the end of the row. */
export const getCellText = ({ cells }: SourceRow, columnIndex: number | undefined): string =>
  columnIndex === undefined ? "" : unescapeCellText(cells[columnIndex] ?? "");

import { i18n } from "../../../i18n";
import { getCellText, type SessionTable } from "../../../services/spreadsheet";

/** `example` is the column's first value. */
export type SourceColumn = { index: number; name: string; example?: string };

/** The columns that have a heading or a value. */
export const listSourceColumns = ({ headings, rows }: SessionTable): SourceColumn[] =>
  headings.flatMap((heading, index) => {
    const exampleRow = rows.find(({ cells }) => cells[index]);
    if (!heading && !exampleRow) return [];

    return {
      index,
      name: heading || i18n.t("log.sessionImport.columns.unnamed", { number: index + 1 }),
      example: exampleRow && getCellText(exampleRow, index),
    };
  });

import { detectDateOrder } from "./detectDateOrder";
import { parseSessionRows } from "./parseSessionRows";
import { readSessionTables } from "./readSessionTables";
import { SessionFileError } from "./SessionFileError";
import type { DateOrder, ParsedSession, RowError } from "./types";

/**
 * Reads every table that has a date and a rounds column, with the detected columns. Rejects with a
 * `TableFileError` or a `SessionFileError`, also for ambiguous dates without a `fallbackOrder`.
 */
export const parseSessionFile = async (
  bytes: Uint8Array,
  fallbackOrder?: DateOrder,
): Promise<{ sessions: ParsedSession[]; rowErrors: RowError[] }> => {
  const tables = (await readSessionTables(bytes)).filter(
    ({ detectedColumns: { date, rounds } }) => date !== undefined && rounds !== undefined,
  );
  if (tables.length === 0) throw new SessionFileError("unknownColumns");

  const results = tables.map((table) => {
    const columns = table.detectedColumns;
    const { order = fallbackOrder, ambiguousDate } = detectDateOrder(table.rows, columns.date);
    if (!order) throw new SessionFileError("ambiguousDates", ambiguousDate?.text);
    return parseSessionRows(table, { columns, dateOrder: order });
  });
  return {
    sessions: results.flatMap(({ sessions }) => sessions),
    rowErrors: results.flatMap(({ rowErrors }) => rowErrors),
  };
};

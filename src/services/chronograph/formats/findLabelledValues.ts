import type { Row } from "../../tables";

/** The remaining cells of the last row whose first cell matches `labelPattern`. */
export const findLabelledValues = (rows: Row[], labelPattern: RegExp): string[] =>
  rows.findLast(({ cells }) => labelPattern.test(cells[0]))?.cells.slice(1) ?? [];

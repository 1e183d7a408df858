import type { Sheet } from "./types";

/** Drops the blank rows of `grid`, and the blank columns to the left of its content. */
export const createSheet = (name: string | null, grid: string[][]): Sheet => {
  const firstColumnIndex = grid.reduce((minimumIndex, cells) => {
    const index = cells.findIndex((cell) => cell.trim() !== "");
    return index === -1 ? minimumIndex : Math.min(minimumIndex, index);
  }, Infinity);

  const rows = grid.map((allCells, index) => {
    const untrimmedCells = allCells.slice(firstColumnIndex);
    const cells = untrimmedCells.map((cell) => cell.trim());
    return { rowNumber: index + 1, cells, untrimmedCells };
  });
  return { name, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
};

import type { StageCardRow } from "./createStageCard";

export type FigureColumnName = "distance" | "elevation" | "windage";

const getMaximumLength = (texts: readonly string[]): number =>
  Math.max(0, ...texts.map((text) => text.length));

/** The length of the longest figure in each kind of column. */
export const countFigureCharacters = (
  rows: readonly StageCardRow[],
): Record<FigureColumnName, number> => ({
  distance: getMaximumLength(rows.map(({ distance }) => distance)),
  elevation: getMaximumLength(rows.flatMap(({ figures }) => figures?.elevation ?? [])),
  windage: getMaximumLength(rows.flatMap(({ figures }) => figures?.windages ?? [])),
});

import type { StageCard } from "../../../services/reports/stages";
import { CHARACTER_WIDTH_RATIOS } from "../../../theme";

const FONT_SIZES = { distance: 22, elevation: 32, windage: 24 };
const COLUMN_GAP = 12;
const LINE_HEIGHT_RATIO = 1.25;

/** A heading is set at half the size of a windage, so two of its characters take one of those. */
const HEADING_CHARACTER_RATIO = 0.5;

type ColumnName = keyof typeof FONT_SIZES;
type CellStyle = { fontSize: number; lineHeight: number; minWidth: number };
export type ColumnLayout = Record<ColumnName, CellStyle>;

const getMaximumLength = (texts: readonly string[]): number =>
  Math.max(0, ...texts.map((text) => text.length));

/** The largest figures, up to `fontScale`, at which the longest cells of `card` fit `rowWidth`. */
export const calculateColumnLayout = (
  { headings, rows }: StageCard,
  rowWidth: number,
  fontScale: number,
): ColumnLayout => {
  const headingTexts = headings.windages.flatMap(({ title, unit }) => [title, unit]);
  const characterCounts: Record<ColumnName, number> = {
    distance: getMaximumLength(rows.map(({ distance }) => distance)),
    elevation: getMaximumLength(rows.flatMap(({ figures }) => figures?.elevation ?? [])),
    windage: Math.max(
      getMaximumLength(rows.flatMap(({ figures }) => figures?.windages ?? [])),
      getMaximumLength(headingTexts) * HEADING_CHARACTER_RATIO,
    ),
  };
  const getWidth = (name: ColumnName): number =>
    characterCounts[name] * FONT_SIZES[name] * CHARACTER_WIDTH_RATIOS.mono + COLUMN_GAP;

  const totalWidth = getWidth("distance") + getWidth("elevation") + 2 * getWidth("windage");
  const scale = Math.min(Math.max(1, fontScale), rowWidth / totalWidth);
  const createStyle = (name: ColumnName): CellStyle => ({
    fontSize: FONT_SIZES[name] * scale,
    lineHeight: FONT_SIZES[name] * scale * LINE_HEIGHT_RATIO,
    minWidth: Math.floor(getWidth(name) * scale),
  });

  return {
    distance: createStyle("distance"),
    elevation: createStyle("elevation"),
    windage: createStyle("windage"),
  };
};

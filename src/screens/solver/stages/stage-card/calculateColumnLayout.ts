import {
  countFigureCharacters,
  type FigureColumnName,
  type StageCard,
} from "../../../../services/reports/stages";
import { CHARACTER_WIDTH_RATIOS } from "../../../../theme";

const FONT_SIZES = { distance: 22, elevation: 32, windage: 24, headingUnit: 12 };
const COLUMN_GAP = 16;
const LINE_HEIGHT_RATIO = 1.25;

type CellStyle = { fontSize: number; lineHeight: number; minWidth: number };
export type ColumnLayout = Record<FigureColumnName, CellStyle>;

/** The largest figures, up to `fontScale`, at which the card's longest cells fit `rowWidth`. */
export const calculateColumnLayout = (
  { headings, rows }: StageCard,
  rowWidth: number,
  fontScale: number,
): ColumnLayout => {
  const counts = countFigureCharacters(rows);
  const getWidth = (characterCount: number, fontSize: number): number =>
    characterCount * fontSize * CHARACTER_WIDTH_RATIOS.mono + COLUMN_GAP;
  const widths = {
    distance: getWidth(counts.distance, FONT_SIZES.distance),
    elevation: getWidth(counts.elevation, FONT_SIZES.elevation),
    windage: Math.max(
      getWidth(counts.windage, FONT_SIZES.windage),
      ...headings.windages.map(({ unit }) => getWidth(unit.length, FONT_SIZES.headingUnit)),
    ),
  };

  const totalWidth = widths.distance + widths.elevation + headings.windages.length * widths.windage;
  const scale = Math.min(Math.max(1, fontScale), rowWidth / totalWidth);
  const createStyle = (name: FigureColumnName): CellStyle => ({
    fontSize: FONT_SIZES[name] * scale,
    lineHeight: FONT_SIZES[name] * scale * LINE_HEIGHT_RATIO,
    minWidth: Math.floor(widths[name] * scale),
  });

  return {
    distance: createStyle("distance"),
    elevation: createStyle("elevation"),
    windage: createStyle("windage"),
  };
};

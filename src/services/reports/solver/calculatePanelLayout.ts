import { max, sum, transpose } from "d3-array";

// A report cannot measure its text, so these estimates suit a wide sans-serif typeface.

/** An A6 face inside its margins. */
const PANEL_SIZE_PT = { width: 268, height: 392 };
const DIGIT_WIDTH_EM = 0.65;
const CELL_INSET_PT = 3;
const TEXT_LINE = { heightPt: 8.4, characterCount: 56 };

/** Two lines of the title, three of the table's head, and the table's margins. */
const FIXED_HEIGHT_PT = 56;
const MAXIMUM_ROW_HEIGHT_PT = 28;
const MAXIMUM_FONT_SIZE_PT = 10;

/** Font sizes relative to that of an ordinary cell. The range and the drop are emphasised. */
export const FONT_SCALES = { heading: 0.8, emphasis: 1.2 };
export const EMPHASISED_COLUMN_COUNT = 2;
const BOLD_WIDTH_SCALE = 1.1;

export type PanelLayout = { fontSizePt: number; rowHeightPt: number };

type PanelContent = {
  /** Of the leading columns. The others have headings no wider than their cells. */
  headings: string[];
  /** Of the whole card, so that its panels match. */
  cellsByRow: string[][];
  /** The paragraphs above and below the table. */
  paragraphs: string[];
  panelRowCount: number;
};

/** A space or a point is half as wide as a digit. */
const estimateWidthEm = (text: string): number =>
  DIGIT_WIDTH_EM * sum(text, (character) => (" .".includes(character) ? 0.5 : 1));

/** The largest figures and rows with which `content` fits one panel. */
export const calculatePanelLayout = ({
  headings,
  cellsByRow,
  paragraphs,
  panelRowCount,
}: PanelContent): PanelLayout => {
  const columnWidthsEm = transpose<string>(cellsByRow).map((cells, index) => {
    const scale = index < EMPHASISED_COLUMN_COUNT ? FONT_SCALES.emphasis * BOLD_WIDTH_SCALE : 1;
    return Math.max(
      scale * (max(cells, estimateWidthEm) ?? 0),
      FONT_SCALES.heading * BOLD_WIDTH_SCALE * estimateWidthEm(headings[index] ?? ""),
    );
  });
  const textWidthPt = PANEL_SIZE_PT.width - CELL_INSET_PT * columnWidthsEm.length;

  const lineCount = sum(paragraphs, ({ length }) => Math.ceil(length / TEXT_LINE.characterCount));
  const bodyHeightPt = PANEL_SIZE_PT.height - FIXED_HEIGHT_PT - lineCount * TEXT_LINE.heightPt;
  const rowHeightPt = Math.min(MAXIMUM_ROW_HEIGHT_PT, bodyHeightPt / panelRowCount);

  return {
    rowHeightPt,
    fontSizePt: Math.min(
      MAXIMUM_FONT_SIZE_PT,
      textWidthPt / sum(columnWidthsEm),
      (rowHeightPt - 1) / FONT_SCALES.emphasis,
    ),
  };
};

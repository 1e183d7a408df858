import { max } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { WindGridCell } from "../../../analytics";
import { Notice, TableHeader, Text } from "../../../components";
import { useMeasuredWidth } from "../../../hooks";
import { CHARACTER_WIDTH_RATIOS } from "../../../theme";
import type { CorrectionUnit } from "../../../units";
import { formatWindGrid } from "./formatWindGrid";
import { getDriftDirection } from "./getDriftDirection";
import { WindGridRow } from "./WindGridRow";

const TABLE_FONT_SIZE = 15;
const MINIMUM_FONT_SIZE = 12;
/** The borders and the padding of a cell. */
const CELL_INSET = 9;
const RANGE_COLUMN_WIDTH = 44;
/** The horizontal padding of `TableHeader`, on both sides together. */
const HEADER_PADDING = 16;

type Props = {
  /** At least one row. */
  rows: readonly WindGridCell[][];
  directionDeg: number;
  correctionUnit: CorrectionUnit;
  selectedCell: WindGridCell | undefined;
  onCellPress: (cell: WindGridCell) => void;
};

export const WindGrid = ({
  rows,
  directionDeg,
  correctionUnit,
  selectedCell,
  onCellPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  const grid = useMemo(
    () => formatWindGrid(rows, directionDeg, correctionUnit),
    [rows, directionDeg, correctionUnit],
  );

  const cellWidth = (width - HEADER_PADDING - RANGE_COLUMN_WIDTH) / rows[0].length;
  const columns = [
    { title: t("solver.range"), unit: rows[0][0].distance.unit, flex: RANGE_COLUMN_WIDTH },
    // The speed takes the second line, whose typeface has distinct digits.
    ...rows[0].map(({ windSpeed: { text, unit } }) => ({
      title: unit,
      unit: text,
      flex: cellWidth,
    })),
  ];
  const cells = grid.rows.flat();
  const fitFontSize = (texts: string[], availableWidth: number): number =>
    Math.min(
      TABLE_FONT_SIZE * fontScale,
      availableWidth / (max(texts, (text) => text.length) ?? 1) / CHARACTER_WIDTH_RATIOS.mono,
    );
  const cellTexts = cells.map(({ text }) => text);
  const isStacked = fitFontSize(cellTexts, cellWidth - CELL_INSET) < MINIMUM_FONT_SIZE;
  const fontSize = Math.min(
    fitFontSize(
      isStacked ? cellTexts.flatMap((text) => text.split(" ")) : cellTexts,
      cellWidth - CELL_INSET,
    ),
    fitFontSize(
      cells.map(({ cell }) => cell.distance.text),
      RANGE_COLUMN_WIDTH,
    ),
  );
  const legend = grid.hasDirectedTexts ? "directed" : getDriftDirection(directionDeg);

  return (
    <>
      {legend !== "none" && <Text variant="caption">{t(`tools.wind.legends.${legend}`)}</Text>}
      <View onLayout={onLayout}>
        <TableHeader columns={columns} />
        {grid.rows.map((cells, index) => (
          <WindGridRow
            key={index}
            cells={cells}
            cellWidth={cellWidth}
            fontSize={fontSize}
            isStacked={isStacked}
            selectedIndex={cells.findIndex(({ cell }) => cell === selectedCell)}
            onCellPress={onCellPress}
          />
        ))}
      </View>
      <Notice message={t("tools.wind.hint")} />
    </>
  );
};

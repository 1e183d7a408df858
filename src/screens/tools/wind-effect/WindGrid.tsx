import { max } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { WindGridCell } from "../../../analytics";
import { Notice, TableHeader } from "../../../components";
import { useMeasuredWidth } from "../../../hooks";
import { CHARACTER_WIDTH_RATIOS } from "../../../theme";
import type { CorrectionUnit } from "../../../units";
import { formatWindGrid } from "./formatWindGrid";
import { WindGridRow } from "./WindGridRow";

const TABLE_FONT_SIZE = 15;
/** The borders and the padding of a cell. */
const CELL_INSET = 12;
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
    ...rows[0].map(({ windSpeed: { text, unit } }) => ({ title: text, unit, flex: cellWidth })),
  ];
  const characterCount =
    max(grid.rows.flat(), ({ text, cell }) => Math.max(text.length, cell.distance.text.length)) ??
    1;
  const characterWidth = Math.min(cellWidth - CELL_INSET, RANGE_COLUMN_WIDTH) / characterCount;
  const fontSize = Math.min(
    TABLE_FONT_SIZE * fontScale,
    characterWidth / CHARACTER_WIDTH_RATIOS.mono,
  );

  return (
    <>
      <View onLayout={onLayout}>
        <TableHeader columns={columns} />
        {grid.rows.map((cells, index) => (
          <WindGridRow
            key={index}
            cells={cells}
            cellWidth={cellWidth}
            fontSize={fontSize}
            selectedIndex={cells.findIndex(({ cell }) => cell === selectedCell)}
            onCellPress={onCellPress}
          />
        ))}
      </View>
      <Notice message={t(grid.hasDirectedTexts ? "tools.wind.directedHint" : "tools.wind.hint")} />
    </>
  );
};

import type { ReactElement } from "react";
import { View } from "react-native";

import type { WindGridCell } from "../../../analytics";
import { Text } from "../../../components";
import { useAppTheme } from "../../../hooks";
import { createShadeColor } from "./createShadeColor";
import type { FormattedCell } from "./formatWindGrid";

/** With its padding and border, a cell is 48 points tall. */
const LINE_HEIGHT = 28;
const STACKED_LINE_HEIGHT = 20;

type Props = {
  cells: readonly FormattedCell[];
  cellWidth: number;
  /** Includes the system's font scale. */
  fontSize: number;
  /** Puts the side of a correction above its figure, in a cell too narrow for both. */
  isStacked: boolean;
  /** -1 if the selected cell is in another row. */
  selectedIndex: number;
  onCellPress: (cell: WindGridCell) => void;
};

/** A cell is a single pressable `Text`, because every input renders the whole grid again. */
export const WindGridRow = ({
  cells,
  cellWidth,
  fontSize,
  isStacked,
  selectedIndex,
  onCellPress,
}: Props): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <View className="flex-row items-center border-b border-border/50">
      <Text
        variant="table"
        className="flex-1 pl-2"
        aria-hidden
        allowFontScaling={false}
        style={{ fontSize, lineHeight: LINE_HEIGHT }}
      >
        {cells[0].cell.distance.text}
      </Text>
      {cells.map(({ cell, text, accessibilityLabel, intensity }, index) => (
        <Text
          key={index}
          role="button"
          aria-label={accessibilityLabel}
          aria-selected={index === selectedIndex}
          onPress={() => onCellPress(cell)}
          suppressHighlighting
          allowFontScaling={false}
          variant={index === selectedIndex ? "strong" : "table"}
          className={`border-2 py-2 pr-1 text-right active:opacity-50 ${index === selectedIndex ? "border-wind" : "border-transparent"}`}
          style={{
            width: cellWidth,
            fontSize,
            lineHeight: isStacked && text.includes(" ") ? STACKED_LINE_HEIGHT : LINE_HEIGHT,
            backgroundColor: createShadeColor(colors.wind, intensity),
          }}
        >
          {isStacked ? text.replace(" ", "\n") : text}
        </Text>
      ))}
    </View>
  );
};

import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { WindGridCell } from "../../../analytics";
import { Text } from "../../../components";
import { useAppTheme } from "../../../hooks";
import { createShadeColor } from "./createShadeColor";
import type { FormattedCell } from "./formatWindGrid";

type Props = {
  cells: readonly FormattedCell[];
  /** Includes the system's font scale. */
  fontSize: number;
  /** -1 if the selected cell is in another row. */
  selectedIndex: number;
  onCellPress: (cell: WindGridCell) => void;
};

export const WindGridRow = memo(function WindGridRow({
  cells,
  fontSize,
  selectedIndex,
  onCellPress,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const textProps = { allowFontScaling: false, style: { fontSize } };
  const width = `${100 / (cells.length + 1)}%` as const;

  return (
    <View className="flex-row items-center border-b border-border/50">
      <Text variant="table" className="flex-1" aria-hidden {...textProps}>
        {cells[0].cell.distance.text}
      </Text>
      {cells.map(({ cell, text, accessibilityLabel, intensity }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={accessibilityLabel}
          aria-selected={index === selectedIndex}
          onPress={() => onCellPress(cell)}
          className={`h-12 items-end justify-center border-2 pr-1 active:opacity-50 ${index === selectedIndex ? "border-wind" : "border-transparent"}`}
          style={{ width, backgroundColor: createShadeColor(colors.wind, intensity) }}
        >
          <Text variant={index === selectedIndex ? "strong" : "table"} {...textProps}>
            {text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
});

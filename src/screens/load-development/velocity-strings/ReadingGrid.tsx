import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { listSuspectIndexes } from "../../../analytics";
import { Notice } from "../../../components";
import { useMeasuredWidth } from "../../../hooks";
import type { StringReading } from "../../../validation";
import { ReadingCell } from "./ReadingCell";

const MINIMUM_CELL_WIDTH = 64;
const CELL_GAP = 6;

type Props = {
  readings: readonly StringReading[];
  selectedIndex?: number;
  /** What a press does, for screen readers. */
  pressHint: string;
  onPress: (index: number) => void;
};

export const ReadingGrid = ({
  readings,
  selectedIndex,
  pressHint,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const minimumWidth = MINIMUM_CELL_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const columnCount = Math.max(1, Math.floor((width + CELL_GAP) / (minimumWidth + CELL_GAP)));
  const cellWidth = Math.floor((width + CELL_GAP) / columnCount) - CELL_GAP;
  const suspectIndexes = listSuspectIndexes(readings);

  return (
    <>
      <View className="flex-row flex-wrap" style={{ gap: CELL_GAP }} onLayout={onLayout}>
        {readings.map((reading, index) => (
          <ReadingCell
            key={index}
            reading={reading}
            shotNumber={index + 1}
            isSuspect={suspectIndexes.includes(index)}
            isSelected={index === selectedIndex}
            width={cellWidth}
            pressHint={pressHint}
            onPress={() => onPress(index)}
          />
        ))}
      </View>
      {suspectIndexes.length > 0 && (
        <Notice
          tone="wind"
          message={t("velocityStrings.readings.suspectCount", { count: suspectIndexes.length })}
        />
      )}
    </>
  );
};

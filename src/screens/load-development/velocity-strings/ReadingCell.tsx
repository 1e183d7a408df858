import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pressable, Text } from "../../../components";
import { formatQuantity } from "../../../units";
import type { StringReading } from "../../../validation";

const STATE_STYLES = {
  counted: { tone: "text", cellClass: "border-border bg-surface" },
  suspect: { tone: "wind", cellClass: "border-wind bg-surface" },
  excluded: { tone: "muted", cellClass: "border-dashed border-border" },
} as const;

type Props = {
  reading: StringReading;
  shotNumber: number;
  isSuspect: boolean;
  isSelected: boolean;
  width: number;
  pressHint: string;
  onPress: () => void;
};

export const ReadingCell = ({
  reading: { velocity, isExcluded },
  shotNumber,
  isSuspect,
  isSelected,
  width,
  pressHint,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const countedState = isSuspect ? "suspect" : "counted";
  const state = isExcluded ? "excluded" : countedState;
  const { tone, cellClass } = STATE_STYLES[state];

  return (
    <Pressable
      role="button"
      aria-label={t(`velocityStrings.readings.${state}`, {
        number: shotNumber,
        velocity: formatQuantity(velocity),
      })}
      aria-selected={isSelected}
      accessibilityHint={pressHint}
      onPress={onPress}
      className={`min-h-12 items-center justify-center border-2 py-0.5 active:bg-accent/20 ${isSelected ? "border-accent bg-accent/15" : cellClass}`}
      style={{ width }}
    >
      <Text variant="caption" tone={isSuspect ? "wind" : "muted"}>
        {isSuspect ? `${shotNumber} !` : shotNumber}
      </Text>
      <Text variant="strong" tone={tone} className={isExcluded ? "line-through" : ""}>
        {velocity.text}
      </Text>
    </Pressable>
  );
};

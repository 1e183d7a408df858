import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable, Text } from "../../../components";
import { formatTrimmedDecimal, joinSummary, NO_VALUE } from "../../../units";

/** More than one line holds, so a longer series ends in an ellipsis. */
const SAMPLE_SIZE = 12;

type Props = {
  name: string;
  velocities: readonly (number | null)[];
  unit: string | undefined;
  /** The position among the selected series, or -1. */
  selectionIndex: number;
  onPress: () => void;
};

export const SeriesRow = ({
  name,
  velocities,
  unit,
  selectionIndex,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isSelected = selectionIndex >= 0;
  const summary = joinSummary([t("chronograph.readingCount", { count: velocities.length }), unit]);
  const sample = velocities
    .slice(0, SAMPLE_SIZE)
    .map((velocity) => (velocity === null ? NO_VALUE : formatTrimmedDecimal(velocity, 1)))
    .join(" ");

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${summary}`}
      accessibilityHint={sample}
      onPress={onPress}
      className={`mb-2 flex-row items-center gap-3 border-2 bg-surface px-3 py-2 active:bg-accent/20 ${isSelected ? "border-accent" : "border-border"}`}
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center border-2 ${isSelected ? "border-accent bg-accent" : "border-border"}`}
      >
        {isSelected && (
          <Text variant="strong" tone="background">
            {selectionIndex + 1}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {sample}
        </Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
    </Pressable>
  );
};

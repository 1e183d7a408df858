import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable, Text, type Tone } from "../../../../components";
import type { StageCard, StageCardRow } from "../../../../services/reports/stages";
import { bindSummaryParts } from "../../../../units";
import type { ColumnLayout } from "./calculateColumnLayout";
import { describeStageRow } from "./describeStageRow";

type Props = {
  row: StageCardRow;
  headings: StageCard["headings"];
  layout: ColumnLayout;
  isSelected: boolean;
  onPress: () => void;
};

export const StageTableRow = ({
  row,
  headings,
  layout,
  isSelected,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { number, distance, description, figures } = row;
  const getTone = (tone: Tone): Tone => (isSelected ? "background" : tone);

  return (
    <Pressable
      role="button"
      aria-label={describeStageRow(row, headings)}
      aria-selected={isSelected}
      disabled={!figures}
      onPress={onPress}
      className={`min-h-14 border-b border-border/50 px-1.5 py-1 ${isSelected ? "bg-accent active:bg-accent/70" : "active:bg-accent/20"}`}
    >
      <View className="flex-row items-baseline">
        <Text
          variant="value"
          tone={getTone("text")}
          allowFontScaling={false}
          className="grow"
          style={layout.distance}
        >
          {distance}
        </Text>
        {figures ? (
          <Text
            variant="value"
            tone={getTone("accent")}
            allowFontScaling={false}
            className="text-right"
            style={layout.elevation}
          >
            {figures.elevation}
          </Text>
        ) : (
          <Text variant="strong" tone="danger">
            {t("solver.stages.card.outOfReach")}
          </Text>
        )}
        {figures?.windages.map((windage, index) => (
          <Text
            key={index}
            variant="value"
            tone={getTone("wind")}
            allowFontScaling={false}
            className="text-right"
            style={layout.windage}
          >
            {windage}
          </Text>
        ))}
      </View>

      {/* Reversed, so that the note stays under the elevation when a long description wraps. */}
      <View className="flex-row-reverse flex-wrap gap-x-2">
        {figures?.elevationNote !== undefined && (
          <Text
            variant="strongCaption"
            tone={getTone("accent")}
            className="shrink text-right"
            style={{ marginRight: figures.windages.length * layout.windage.minWidth }}
          >
            {bindSummaryParts(figures.elevationNote)}
          </Text>
        )}
        <Text
          variant={isSelected ? "strongCaption" : "caption"}
          tone={getTone("text")}
          className="max-w-full grow"
        >
          {description
            ? `${number} ${bindSummaryParts(description)}`
            : `${headings.distance.title} ${number}`}
        </Text>
      </View>
      {figures?.lead !== undefined && (
        <Text variant="value" tone={getTone("wind")} className="text-right">
          {figures.lead}
        </Text>
      )}
    </Pressable>
  );
};

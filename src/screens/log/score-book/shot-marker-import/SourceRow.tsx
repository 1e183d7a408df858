import { some } from "d3-array";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Pressable, Text } from "../../../../components";
import { useRecords } from "../../../../hooks";
import {
  hasSamePositions,
  hasTooManyShots,
  type ShotMarkerString,
} from "../../../../services/shot-marker";
import { bindSummaryParts, joinSummary } from "../../../../units";
import { COUNTING_SHOT_COUNT_RULE, SIGHTER_COUNT_RULE } from "../../../../validation";
import { describeSource } from "./describeSource";

/** Why `source` cannot be imported, or `undefined` if it can. */
const useRefusalMessage = (source: ShotMarkerString): string | undefined => {
  const { t } = useTranslation();
  const strings = useRecords("scoredStrings");

  if (hasTooManyShots(source)) {
    return t("log.shotMarker.strings.tooLong", {
      maximumShotCount: COUNTING_SHOT_COUNT_RULE.maximum,
      maximumSighterCount: SIGHTER_COUNT_RULE.maximum,
    });
  }
  const isImported = some(strings.values(), ({ shots }) => hasSamePositions(source, shots));
  return isImported ? t("log.shotMarker.strings.imported") : undefined;
};

type Props = {
  source: ShotMarkerString;
  sourceIndex: number;
  isSelected: boolean;
  onPress: () => void;
};

export const SourceRow = ({ source, sourceIndex, isSelected, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const title = source.name ?? t("log.shotMarker.strings.untitled", { number: sourceIndex + 1 });
  const { total, scores, detail } = describeSource(source);
  const refusalMessage = useRefusalMessage(source);
  const isDisabled = refusalMessage !== undefined;

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinSummary([title, total, detail, refusalMessage])}
      accessibilityHint={scores}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-border/50 py-2 active:bg-accent/20"
    >
      <View
        className={`h-8 w-8 items-center justify-center border-2 ${isSelected ? "border-accent bg-accent" : "border-border"} ${isDisabled ? "opacity-40" : ""}`}
      >
        {isSelected && <Icon icon={Check} tone="background" />}
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="strong" className="max-w-full" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="strong" tone="accent">
            {total}
          </Text>
        </View>
        <Text variant="caption" tone={isDisabled ? "wind" : "text"}>
          {refusalMessage ?? scores}
        </Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(detail)}
        </Text>
      </View>
    </Pressable>
  );
};

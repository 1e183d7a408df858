import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Icon, Readout, ReadoutRow, SectionHeader, Text } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { bindSummaryParts, joinSummary } from "../../../units";
import { describeCleaning } from "./describeBarrel";
import { SinceCleaningReadout } from "./SinceCleaningReadout";
import { useBarrelHistories } from "./useBarrelHistories";
import { useRecordCleaning } from "./useRecordCleaning";

type Props = { rifleId: string };

/** The current barrel, on the page of its rifle. */
export const BarrelSection = ({ rifleId }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordCleaning = useRecordCleaning();
  const [history] = useBarrelHistories(rifleId);
  const { roundCount, roundCountSinceCleaning, parts, cleaningIntervals } = history;
  const partsText = joinSummary(
    parts.map(
      (part) =>
        part.roundCount > 0 &&
        t(`barrels.partSummaries.${part.source}`, { total: part.roundCount }),
    ),
  );

  return (
    <>
      <SectionHeader
        title={t("barrels.title")}
        detail={describeCleaning(cleaningIntervals.at(0)?.cleaning)}
      />
      <Card
        className="flex-row items-center gap-3"
        accessibilityLabel={joinSummary([
          `${t("barrels.roundCount")} ${roundCount}`,
          partsText,
          roundCountSinceCleaning !== undefined &&
            `${t("barrels.sinceCleaning")} ${roundCountSinceCleaning}`,
        ])}
        onPress={() => navigation.navigate("BarrelDetail", { rifleId })}
      >
        <View className="flex-1 gap-1">
          <ReadoutRow>
            <Readout
              label={t("barrels.roundCount")}
              tone="accent"
              value={t("log.number", { value: roundCount })}
            />
            <SinceCleaningReadout roundCount={roundCountSinceCleaning} />
          </ReadoutRow>
          <Text variant="caption" tone="muted">
            {roundCount === 0 ? t("barrels.noRounds") : bindSummaryParts(partsText)}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </Card>
      <Button
        variant="subtle"
        icon={BrushCleaning}
        label={t("barrels.cleanedToday")}
        onPress={() => recordCleaning(history)}
      />
    </>
  );
};

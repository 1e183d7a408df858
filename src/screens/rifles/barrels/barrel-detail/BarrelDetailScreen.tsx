import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  DeletedRecordScreen,
  PrimaryAction,
  RecyclingList,
  Screen,
  Text,
} from "../../../../components";
import { useRecord } from "../../../../hooks";
import type { ScreenProps } from "../../../../types";
import { useBarrelHistories } from "../useBarrelHistories";
import { useRecordCleaning } from "../useRecordCleaning";
import { BarrelOverview } from "./BarrelOverview";
import { type HistoryItem, HistoryRow } from "./HistoryRow";

const getItemKey = (item: HistoryItem): string =>
  "cleaning" in item ? item.cleaning.id : item.barrel.id;

export const BarrelDetailScreen = ({ route }: ScreenProps<"BarrelDetail">): ReactElement => {
  const { t } = useTranslation();
  const { rifleId, barrelId } = route.params;
  const recordCleaning = useRecordCleaning();
  const rifle = useRecord("rifles", rifleId);
  const histories = useBarrelHistories(rifleId);
  const history = barrelId ? histories.find(({ barrel }) => barrel.id === barrelId) : histories[0];
  const headerProps = { title: t("barrels.title"), helpArticleId: "barrel" } as const;
  if (!rifle || !history) return <DeletedRecordScreen {...headerProps} />;

  const earlierHistories = histories.filter(({ ordinal }) => ordinal < history.ordinal);

  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      footer={
        !history.successor && (
          <PrimaryAction
            icon={BrushCleaning}
            label={t("barrels.cleanedToday")}
            onPress={() => recordCleaning(history)}
          />
        )
      }
    >
      <RecyclingList<HistoryItem>
        data={[...history.cleaningIntervals, ...earlierHistories]}
        ListHeaderComponent={<BarrelOverview rifle={rifle} history={history} />}
        ListEmptyComponent={
          <Text tone="muted" className="py-3">
            {t(history.successor ? "barrels.neverCleaned" : "barrels.noHistory")}
          </Text>
        }
        renderItem={({ item }) => <HistoryRow item={item} />}
        keyExtractor={getItemKey}
      />
    </Screen>
  );
};

import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listLoadHistory, type LoadHistoryEntry } from "../../../analytics";
import { Button, SectionHeader, Text } from "../../../components";
import { useAppNavigation, useLoadShotRecords } from "../../../hooks";
import type { Load } from "../../../validation";
import { SessionHistoryRow } from "./SessionHistoryRow";
import { StringHistoryRow } from "./StringHistoryRow";
import { TestHistoryRow } from "./TestHistoryRow";

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

type Props = { load: Load };

const EntryRow = ({ load, entry }: Props & { entry: LoadHistoryEntry }): ReactElement => {
  switch (entry.kind) {
    case "test":
      return <TestHistoryRow testId={entry.record.id} sourceChargeId={load.sourceChargeId} />;
    case "string":
      return <StringHistoryRow velocityString={entry.record} />;
    case "session":
      return <SessionHistoryRow session={entry.record} />;
  }
};

export const LoadHistory = ({ load }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = listLoadHistory(load, useLoadShotRecords());
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const isEmpty = entries.length === 0;

  return (
    <>
      <View>
        <SectionHeader
          title={t("rifles.recipe.history.title")}
          detail={isEmpty ? undefined : t("rifles.recipe.history.order")}
        />
        {entries.slice(0, rowCount).map((entry) => (
          <EntryRow key={`${entry.kind}/${entry.record.id}`} load={load} entry={entry} />
        ))}
      </View>
      {isEmpty && <Text tone="muted">{t("rifles.recipe.history.empty")}</Text>}
      <View className="flex-row flex-wrap gap-2">
        {entries.length > rowCount && (
          <Button
            className="grow"
            variant="subtle"
            label={t("rifles.recipe.history.showMore")}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        <Button
          className="grow"
          variant="subtle"
          icon={Plus}
          label={t("velocityStrings.new")}
          onPress={() => navigation.navigate("VelocityStringEditor", { loadId: load.id })}
        />
      </View>
    </>
  );
};

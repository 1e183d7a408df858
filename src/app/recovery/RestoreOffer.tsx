import DatabaseBackup from "lucide-react-native/icons/database-backup";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, CountComparison, EmptyView, PrimaryAction } from "../../components";
import { useDatabase, useOverlays, useWriteOperation } from "../../hooks";
import {
  countStoredRecords,
  discardSnapshot,
  repairStore,
  type SnapshotManifest,
} from "../../services/storage";
import { formatDayAndTime } from "../../units";

type Props = { snapshot: SnapshotManifest; onAnswered: () => void };

export const RestoreOffer = ({ snapshot, onAnswered }: Props): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const database = useDatabase();
  const runWrite = useWriteOperation();
  const { showDialog, showToast } = useOverlays();

  const acceptOffer = (): void => {
    repairStore(database);
    // This screen has already shown what is restored.
    database.store.setState({ lastRepair: undefined });
    showToast(t("backup.restore.done"));
    onAnswered();
  };

  const declineOffer = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: t("backup.restore.declineQuestion"),
      message: t("backup.restore.declineMessage"),
      confirmLabel: t("backup.restore.declineConfirm"),
      isDestructive: true,
    });
    if (isConfirmed && runWrite(() => discardSnapshot(database, snapshot))) onAnswered();
  };

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="grow px-4 pb-4">
        <EmptyView
          icon={DatabaseBackup}
          title={t("backup.restore.title")}
          message={t("backup.restore.message", { date: formatDayAndTime(snapshot.savedAt) })}
        />
        <CountComparison
          currentCounts={countStoredRecords(database)}
          replacementTitle={t("backup.restore.column")}
          replacementCounts={snapshot.recordCounts}
        />
      </ScrollView>
      <View className="flex-row gap-2 border-t-2 border-border px-4 py-2.5">
        <Button className="flex-1" label={t("backup.restore.decline")} onPress={declineOffer} />
        <PrimaryAction label={t("backup.restore.accept")} onPress={acceptOffer} />
      </View>
    </View>
  );
};

import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";
import { useDatabase, useOverlays, useSkippedRecordCount, useWriteOperation } from "../../../hooks";
import { countAllSkippedRecords, deleteSkippedRecords } from "../../../services/storage";
import { WarningCard } from "./WarningCard";

export const SkippedRecordsCard = (): ReactElement | null => {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog } = useOverlays();
  const runWrite = useWriteOperation();
  const count = useSkippedRecordCount();
  if (count === 0) return null;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: t("backup.unreadable.deleteQuestion", { count: countAllSkippedRecords(database) }),
      message: t("backup.unreadable.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) runWrite(deleteSkippedRecords);
  };

  return (
    <WarningCard
      tone="danger"
      title={t("backup.unreadable.title", { count })}
      message={t("backup.unreadable.message")}
    >
      <Button
        variant="destructive"
        icon={Trash}
        label={t("backup.unreadable.delete")}
        onPress={confirmDeletion}
      />
    </WarningCard>
  );
};

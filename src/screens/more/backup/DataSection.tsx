import DatabaseBackup from "lucide-react-native/icons/database-backup";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Icon, ListRow, SectionHeader } from "../../../components";
import { useAppNavigation, useDatabase, useOverlays } from "../../../hooks";
import { deleteAllData, StorageError } from "../../../services/storage";
import { useLastExportSummary } from "./useLastExportSummary";

/** The last section of Settings. */
export const DataSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { showDialog, showErrorToast, showToast } = useOverlays();
  const lastExportSummary = useLastExportSummary();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: t("backup.deleteAll.question"),
      message: t("backup.deleteAll.message", { lastExportSummary }),
      confirmLabel: t("backup.deleteAll.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      deleteAllData(database);
      showToast(t("backup.deleteAll.done"));
    } catch (error) {
      showErrorToast(
        t(error instanceof StorageError ? "backup.deleteAll.refused" : "backup.deleteAll.failed"),
      );
    }
  };

  return (
    <>
      <SectionHeader title={t("backup.dataSection")} />
      <ListRow
        title={t("backup.link")}
        detail={lastExportSummary}
        leading={<Icon icon={DatabaseBackup} size={24} />}
        onPress={() => navigation.navigate("Backup")}
      />
      <ListRow
        title={t("log.sessionImport.link")}
        detail={t("log.sessionImport.linkDetail")}
        leading={<Icon icon={FileSpreadsheet} size={24} />}
        onPress={() => navigation.navigate("SessionImport")}
      />
      <Button
        className="mt-3"
        variant="destructive"
        icon={Trash}
        label={t("backup.deleteAll.action")}
        onPress={confirmDeletion}
      />
    </>
  );
};

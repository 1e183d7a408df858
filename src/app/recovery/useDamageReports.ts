import DatabaseBackup from "lucide-react-native/icons/database-backup";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDatabase, useDatabaseValue, useOverlays, useSkippedRecordCount } from "../../hooks";
import { COLLECTION_NAMES, countSkippedRecords, repairStore } from "../../services/storage";
import { formatDayAndTime } from "../../units";

const RESTORED_SECTIONS = [...COLLECTION_NAMES, "preferences", "solverDraft"] as const;

/** Repairs a collection whose first read skipped records. Reports what came back and what did not. */
export const useDamageReports = (): void => {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showDialog, showErrorToast } = useOverlays();
  const skippedCount = useSkippedRecordCount();
  const lastRepair = useDatabaseValue(({ store }) => store.getState().lastRepair);

  useEffect(() => {
    if (skippedCount === 0) return;
    repairStore(database);
    const count = countSkippedRecords(database);
    if (count > 0) showErrorToast(t("backup.unreadable.toast", { count }));
  }, [database, skippedCount, showErrorToast, t]);

  useEffect(() => {
    if (!lastRepair) return;
    database.store.setState({ lastRepair: undefined });

    const lines = RESTORED_SECTIONS.flatMap((name) => {
      const count = lastRepair.restoredSections.filter((section) => section === name).length;
      return count > 0 ? `${t(`backup.sections.${name}`)}: ${count}` : [];
    });
    if (lines.length === 0) return;
    void showDialog({
      icon: DatabaseBackup,
      title: t("backup.repair.title"),
      message: t("backup.repair.message", {
        date: formatDayAndTime(lastRepair.savedAt),
        list: lines.join("\n"),
      }),
      confirmLabel: t("backup.repair.confirm"),
      hasCancelButton: false,
    });
  }, [database, lastRepair, showDialog, t]);
};

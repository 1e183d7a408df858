import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useDatabase, useOverlays, useServices, useWriteOperation } from "../../../hooks";
import {
  BACKUP_MIME_TYPE,
  BackupError,
  type ExportPlan,
  planExport,
  writeBackup,
} from "../../../services/backup";
import type { RunTransfer } from "./useTransfer";

/** Returns the action that writes a backup and opens the share sheet with it. */
export const useBackupExport = (runTransfer: RunTransfer): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { fileSystem, sharing } = useServices();
  const database = useDatabase();
  const runWrite = useWriteOperation();
  const { showDialog } = useOverlays();

  const confirmOmissions = async (plan: ExportPlan): Promise<boolean> => {
    const { omittedRecordCount, omittedPhotoCount } = plan;
    const omissions = [
      omittedRecordCount > 0 && t("backup.export.omittedRecords", { count: omittedRecordCount }),
      omittedPhotoCount > 0 && t("backup.export.omittedPhotos", { count: omittedPhotoCount }),
    ].filter(Boolean);
    if (omissions.length === 0) return true;

    return showDialog({
      icon: TriangleAlert,
      title: t("backup.export.omissionsTitle"),
      message: [...omissions, t("backup.export.omissionsMessage")].join(" "),
      confirmLabel: t("backup.export.omissionsConfirm"),
    });
  };

  return () =>
    runTransfer("export", async (startStep) => {
      const plan = await planExport(database, startStep("collecting"));
      if (!(await confirmOmissions(plan))) return;

      const { uri, exportedAt } = await writeBackup(fileSystem, plan, startStep("writing"));
      const reportSharingProgress = startStep("sharing");
      await reportSharingProgress(1);
      await sharing.shareFile(uri, BACKUP_MIME_TYPE).catch((error: unknown) => {
        throw new BackupError({ reason: "shareFailed" }, error);
      });
      runWrite(() => database.updatePreferences({ lastExportAt: exportedAt }));
    });
};

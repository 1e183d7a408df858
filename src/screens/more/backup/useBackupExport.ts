import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useDatabase, useOverlays, useServices, useWriteOperation } from "../../../hooks";
import {
  BACKUP_MIME_TYPE,
  BackupError,
  type BackupFile,
  type ExportPlan,
  planExport,
  writeBackup,
} from "../../../services/backup";
import { recordExport } from "../../../services/storage";
import type { RunTransfer } from "./useTransfer";

type BackupExport = {
  /** Saves a backup to a directory that the user picks, and then records the export. */
  saveBackup: () => Promise<void>;
  /** Records nothing, because the share sheet reports a cancellation as a success. */
  shareBackup: () => Promise<void>;
};

export const useBackupExport = (runTransfer: RunTransfer): BackupExport => {
  const { t } = useTranslation();
  const { fileSaver, fileSystem, sharing } = useServices();
  const database = useDatabase();
  const runWrite = useWriteOperation();
  const { showDialog, showToast } = useOverlays();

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

  const exportBackup = (
    lastStep: "saving" | "sharing",
    sendFile: (file: BackupFile) => Promise<void>,
  ): Promise<void> =>
    runTransfer("export", async (startStep) => {
      const plan = await planExport(database, startStep("collecting"));
      if (!(await confirmOmissions(plan))) return;

      const file = await writeBackup(fileSystem, plan, startStep("writing"));
      const reportProgress = startStep(lastStep);
      await reportProgress(1);
      await sendFile(file);
    });

  return {
    saveBackup: () => {
      const { revision } = database.store.getState();
      return exportBackup("saving", async ({ uri, exportedAt }) => {
        const isSaved = await fileSaver.saveFile(uri).catch((error: unknown) => {
          throw new BackupError({ reason: "saveFailed" }, error);
        });
        if (isSaved && runWrite(() => recordExport(database, exportedAt, revision))) {
          showToast(t("backup.export.saved"));
        }
      });
    },
    shareBackup: () =>
      exportBackup("sharing", ({ uri }) =>
        sharing.shareFile(uri, BACKUP_MIME_TYPE).catch((error: unknown) => {
          throw new BackupError({ reason: "shareFailed" }, error);
        }),
      ),
  };
};

import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDatabase, useOverlays, useServices } from "../../../hooks";
import {
  commitImport,
  discardStagedImport,
  type StagedImport,
  stageImport,
} from "../../../services/backup";
import { attemptCleanup } from "../../../services/storage";
import type { RunTransfer } from "./useTransfer";

export type PendingImport = StagedImport & { fileName: string };

type BackupImport = {
  /** The validated file, until the user confirms or cancels its import. */
  pendingImport: PendingImport | undefined;
  chooseFile: () => Promise<void>;
  confirmImport: (stagedImport: StagedImport) => Promise<void>;
  cancelImport: () => void;
};

/** Unmounting discards a pending import. */
export const useBackupImport = (runTransfer: RunTransfer): BackupImport => {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const database = useDatabase();
  const { showToast } = useOverlays();
  const [pendingImport, setPendingImport] = useState<PendingImport>();

  useEffect(() => () => discardStagedImport(database), [database]);

  return {
    pendingImport,
    chooseFile: () =>
      runTransfer("import", async (startStep) => {
        const file = await documentPicker.pickDocument();
        if (!file) return;

        try {
          const stagedImport = await stageImport(
            database,
            file.temporaryUri,
            startStep("checking"),
          );
          setPendingImport({ ...stagedImport, fileName: file.fileName });
        } finally {
          attemptCleanup(() => fileSystem.deleteFile(file.temporaryUri));
        }
      }),
    confirmImport: (stagedImport) =>
      runTransfer("import", async (startStep) => {
        setPendingImport(undefined);
        await commitImport(database, stagedImport, startStep("replacing"));
        showToast(t("backup.import.done"));
      }),
    cancelImport: () => {
      setPendingImport(undefined);
      discardStagedImport(database);
    },
  };
};

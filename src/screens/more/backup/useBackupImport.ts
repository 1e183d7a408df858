import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDatabase, useOverlays, useServices } from "../../../hooks";
import {
  commitImport,
  discardStagedImport,
  type StagedImport,
  stageImport,
} from "../../../services/backup";
import { consumeDocuments } from "../../../services/storage";
import type { PickedDocument } from "../../../types/pickedDocument";
import type { RunTransfer } from "./useTransfer";

export type PendingImport = StagedImport & { fileName: string };

type BackupImport = {
  /** The validated file, until the user confirms or cancels its import. */
  pendingImport: PendingImport | undefined;
  chooseFile: () => Promise<void>;
  openDocument: (document: PickedDocument) => Promise<void>;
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

  const stageFile = (getFile: () => Promise<PickedDocument | undefined>): Promise<void> =>
    runTransfer("import", async (startStep) => {
      const file = await getFile();
      if (!file) return;

      // Staging deletes the photos of an earlier pending import.
      setPendingImport(undefined);
      const stagedImport = await consumeDocuments(fileSystem, [file], () =>
        stageImport(database, file.temporaryUri, startStep("checking")),
      );
      setPendingImport({ ...stagedImport, fileName: file.fileName });
    });

  return {
    pendingImport,
    chooseFile: () => stageFile(() => documentPicker.pickDocument()),
    openDocument: (document) => stageFile(async () => document),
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

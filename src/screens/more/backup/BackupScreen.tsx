import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import type { ScreenProps } from "../../../types";
import type { PickedDocument } from "../../../types/pickedDocument";
import { BackupOverview } from "./BackupOverview";
import { ImportReview } from "./ImportReview";
import { TransferProgressView } from "./TransferProgressView";
import { useBackupExport } from "./useBackupExport";
import { useBackupImport } from "./useBackupImport";
import { useTransfer } from "./useTransfer";

export const BackupScreen = ({ route }: ScreenProps<"Backup">): ReactElement => {
  const { progress, failure, runTransfer, cancelTransfer } = useTransfer();
  const { saveBackup, shareBackup } = useBackupExport(runTransfer);
  const { pendingImport, chooseFile, openDocument, confirmImport, cancelImport } =
    useBackupImport(runTransfer);
  const document = route.params?.document;
  const isIdle = progress === undefined;
  const lastDocument = useRef<PickedDocument>(undefined);
  const openIncomingDocument = useEffectEvent(openDocument);

  // A file that arrives during a transfer opens after it.
  useEffect(() => {
    if (!document || !isIdle || document === lastDocument.current) return;
    lastDocument.current = document;
    void openIncomingDocument(document);
  }, [document, isIdle]);

  if (progress) return <TransferProgressView {...progress} onCancel={cancelTransfer} />;

  // A failure is at the top of its view. The key remounts the view, which resets its scroll offset.
  if (pendingImport) {
    return (
      <ImportReview
        key={failure?.message}
        pendingImport={pendingImport}
        failure={failure}
        onExport={saveBackup}
        onConfirm={() => confirmImport(pendingImport)}
        onCancel={cancelImport}
      />
    );
  }
  return (
    <BackupOverview
      key={failure?.message}
      failure={failure}
      onExport={saveBackup}
      onShare={shareBackup}
      onImport={chooseFile}
    />
  );
};

import type { ReactElement } from "react";

import { BackupOverview } from "./BackupOverview";
import { ImportReview } from "./ImportReview";
import { TransferProgressView } from "./TransferProgressView";
import { useBackupExport } from "./useBackupExport";
import { useBackupImport } from "./useBackupImport";
import { useTransfer } from "./useTransfer";

export const BackupScreen = (): ReactElement => {
  const { progress, failure, runTransfer, cancelTransfer } = useTransfer();
  const { saveBackup, shareBackup } = useBackupExport(runTransfer);
  const { pendingImport, chooseFile, confirmImport, cancelImport } = useBackupImport(runTransfer);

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

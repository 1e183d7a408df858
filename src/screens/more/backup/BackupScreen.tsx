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
  if (pendingImport) {
    return (
      <ImportReview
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
      failure={failure}
      onExport={saveBackup}
      onShare={shareBackup}
      onImport={chooseFile}
    />
  );
};

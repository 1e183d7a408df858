import { useRef, useState } from "react";

import { useOverlays } from "./useOverlays";

type FileExport = {
  isExporting: boolean;
  /** Ignores a call while one runs. A failure shows `failureMessage` and does not reject. */
  runExport: (exportFile: () => Promise<void>) => Promise<void>;
};

export const useFileExport = (failureMessage: string): FileExport => {
  const { showErrorToast } = useOverlays();
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before the next render, and Android rejects concurrent shares.
  const isLocked = useRef(false);

  const runExport: FileExport["runExport"] = async (exportFile) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsExporting(true);
    try {
      await exportFile();
    } catch {
      showErrorToast(failureMessage);
    }
    isLocked.current = false;
    setIsExporting(false);
  };

  return { isExporting, runExport };
};

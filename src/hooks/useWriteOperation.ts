import { useErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { type Database, StorageError } from "../services/storage";
import { useDatabase } from "./useDatabase";
import { useOverlays } from "./useOverlays";

/**
 * Runs `writeData` as one transaction and returns whether it was stored. A storage failure shows a
 * toast, and any other error goes to the error boundary. `writeData` runs before the commit, so
 * navigation and messages belong in `onStored`.
 */
type RunWrite = <Result>(
  writeData: (database: Database) => Result,
  onStored?: (result: Result) => void,
) => boolean;

export const useWriteOperation = (): RunWrite => {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showErrorToast } = useOverlays();
  const { showBoundary } = useErrorBoundary();

  return (writeData, onStored) => {
    try {
      const result = database.runTransaction(() => writeData(database));
      if (onStored) onStored(result);
      return true;
    } catch (error) {
      if (error instanceof StorageError) showErrorToast(t("common.writeFailed"));
      else showBoundary(error);
      return false;
    }
  };
};

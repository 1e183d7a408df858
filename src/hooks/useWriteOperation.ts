import { useTranslation } from "react-i18next";

import type { Database } from "../services/storage";
import { useDatabase } from "./useDatabase";
import { useOverlays } from "./useOverlays";

/** Returns `true` if `operation` completed. If it throws, shows an error and returns `false`. */
type RunWrite = (operation: (database: Database) => void) => boolean;

export const useWriteOperation = (): RunWrite => {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showErrorToast } = useOverlays();

  return (operation) => {
    try {
      operation(database);
      return true;
    } catch {
      showErrorToast(t("common.writeFailed"));
      return false;
    }
  };
};

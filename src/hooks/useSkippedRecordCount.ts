import { useStore } from "zustand";

import { listSkippedKeys } from "../services/storage";
import { useDatabase } from "./useDatabase";

/** The number of unreadable records found so far. It grows as screens read their collections. */
export const useSkippedRecordCount = (): number => {
  const database = useDatabase();
  return useStore(database.store, () => listSkippedKeys(database).length);
};

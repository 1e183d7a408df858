import { useShallow } from "zustand/react/shallow";

import type { LoadTestHistory } from "../analytics";
import { useDatabaseValue, useRecords } from "./useDatabase";

export const useLoadTestHistory = (): LoadTestHistory => ({
  loads: useRecords("loads"),
  tests: useRecords("loadTests"),
  storedCharges: useRecords("chargeResults"),
  unreadableChargeIds: useDatabaseValue(
    useShallow((database) => database.getCollection("chargeResults").skippedIds),
  ),
});

import { useShallow } from "zustand/react/shallow";

import { listCharges, type LoadTestRecords, selectStoredCharges } from "../../../analytics";
import { useDatabaseValue, useRecord } from "../../../hooks";

/** `undefined` if the test was deleted. A change to another test causes no render. */
export const useLoadTestRecords = (testId: string | undefined): LoadTestRecords | undefined => {
  const test = useRecord("loadTests", testId);
  const load = useRecord("loads", test?.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const storedCharges = useDatabaseValue(
    useShallow(
      (database) => test && selectStoredCharges(test, database.getRecords("chargeResults")),
    ),
  );
  const unreadableIds = useDatabaseValue(
    useShallow((database) => database.getCollection("chargeResults").skippedIds),
  );

  if (!test || !load || !rifle || !storedCharges) return undefined;
  return { test, load, rifle, charges: listCharges(test, storedCharges, unreadableIds) };
};

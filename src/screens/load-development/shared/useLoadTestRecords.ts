import { useMemo } from "react";

import { listCharges, type LoadTestRecords } from "../../../analytics";
import { useRecord, useRecords } from "../../../hooks";

/** `undefined` if the test was deleted. */
export const useLoadTestRecords = (testId: string | undefined): LoadTestRecords | undefined => {
  const test = useRecord("loadTests", testId);
  const load = useRecord("loads", test?.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const storedCharges = useRecords("chargeResults");

  return useMemo(
    () => test && load && rifle && { test, load, rifle, charges: listCharges(test, storedCharges) },
    [test, load, rifle, storedCharges],
  );
};

import { findChargeLimits, listCharges, type LoadTestRecords } from "../analytics";
import { useRecord } from "./useDatabase";
import { useLoadTestHistory } from "./useLoadTestHistory";

/** `undefined` if the test was deleted. */
export const useLoadTestRecords = (testId: string | undefined): LoadTestRecords | undefined => {
  const test = useRecord("loadTests", testId);
  const load = useRecord("loads", test?.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const history = useLoadTestHistory();
  if (!test || !load || !rifle) return undefined;

  const charges = listCharges(test, history.storedCharges, history.unreadableChargeIds);
  return { test, load, rifle, charges, limits: findChargeLimits(test, charges, history) };
};

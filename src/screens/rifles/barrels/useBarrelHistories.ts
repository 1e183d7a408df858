import { type BarrelHistory, listBarrelHistories, listShotBatches } from "../../../analytics";
import { useRecords } from "../../../hooks";

/** The first element is the current barrel. */
export const useBarrelHistories = (rifleId: string): BarrelHistory[] => {
  const shotRecords = {
    loads: useRecords("loads"),
    sessions: useRecords("shootingSessions"),
    scoredStrings: useRecords("scoredStrings"),
    tests: useRecords("loadTests"),
    storedCharges: useRecords("chargeResults"),
    velocityStrings: useRecords("velocityStrings"),
    fieldEntries: useRecords("fieldEntries"),
  };
  const barrels = useRecords("barrels");
  const cleanings = useRecords("cleanings");

  return listBarrelHistories(rifleId, listShotBatches(rifleId, shotRecords), {
    barrels,
    cleanings,
  });
};

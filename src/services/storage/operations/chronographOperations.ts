import type { ImportPlan } from "../../../analytics";
import { defineTransaction } from "../database";
import { saveRecords } from "../saveRecords";
import { startRecording } from "./loadTestOperations";

/** An import into a planned test starts its recording. */
export const saveImportedVelocities = defineTransaction(
  (database, { updatedCharges }: ImportPlan): void => {
    for (const { testId } of updatedCharges) startRecording(database, testId);
    saveRecords(database, "chargeResults", updatedCharges);
  },
);

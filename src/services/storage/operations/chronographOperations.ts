import type { ImportPlan } from "../../../analytics";
import type { Database } from "../database";
import { saveRecords } from "../saveRecords";

export const saveImportedVelocities = (database: Database, plan: ImportPlan): void =>
  saveRecords(database, "chargeResults", plan.updatedCharges);

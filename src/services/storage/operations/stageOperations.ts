import { createCopyName, type Stage, type StageValues } from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";
import { resolveVenueId } from "./logOperations";

export const saveStage = defineTransaction(
  (database, id: string, { venue, ...values }: StageValues): void => {
    const venueId = resolveVenueId(database, venue, "range");
    saveRecord(database, "stages", { ...values, id, venueId });
  },
);

/** Returns the id of the copy. */
export const duplicateStage = (database: Database, stage: Stage): string => {
  const id = database.services.createId();
  saveRecord(database, "stages", { ...stage, id, name: createCopyName(stage.name) });
  return id;
};

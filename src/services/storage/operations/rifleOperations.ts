import { listRifleLoads } from "../../../analytics";
import { createCopyName, type Reticle, type Rifle, type RifleValues } from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";
import { duplicateLoad } from "./loadOperations";

export const saveRifle = (database: Database, id: string, values: RifleValues): void => {
  const storedRifle = database.getRecords("rifles").get(id);
  const createdAt = storedRifle?.createdAt ?? new Date().toISOString();
  saveRecord(database, "rifles", { ...storedRifle, ...values, id, createdAt });
};

export const saveReticle = (database: Database, rifle: Rifle, reticle: Reticle): void =>
  saveRecord(database, "rifles", { ...rifle, reticle });

/** Copies a rifle with its loads and their last zeros, and returns the id of the copy. */
export const duplicateRifle = defineTransaction((database, rifle: Rifle): string => {
  const id = database.services.createId();
  const createdAt = new Date().toISOString();
  saveRecord(database, "rifles", { ...rifle, id, name: createCopyName(rifle.name), createdAt });

  for (const load of listRifleLoads(database.getRecords("loads").values(), rifle.id)) {
    duplicateLoad(database, load, { rifleId: id, sourceChargeId: undefined });
  }
  return id;
});

import { listRifleLoads } from "../../../analytics";
import { createUniqueName, isHandload, type Load, type SharedRifle } from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { saveRecord } from "../saveRecords";
import { saveZero } from "./loadOperations";

const addRifle = (database: Database, rifle: SharedRifle["rifle"]): string => {
  const id = database.services.createId();
  const name = createUniqueName(rifle.name, [...database.getRecords("rifles").values()]);
  saveRecord(database, "rifles", { ...rifle, id, name, createdAt: new Date().toISOString() });
  return id;
};

/**
 * Adds the loads of a shared file to the rifle `targetRifleId` or, without one, to a new rifle.
 * It changes no stored record.
 */
export const importSharedRifle = defineTransaction(
  (
    database,
    { rifle, loads }: SharedRifle,
    targetRifleId?: string,
  ): { rifleId: string; loadIds: string[] } => {
    const rifleId = targetRifleId ?? addRifle(database, rifle);

    const loadIds = loads.map(({ zero, ...values }) => {
      const load: Load = {
        ...values,
        id: database.services.createId(),
        rifleId,
        name: createUniqueName(
          values.name,
          listRifleLoads(database.getRecords("loads").values(), rifleId),
        ),
        importSource: { rifleName: rifle.name, hasRecipe: isHandload(values.recipe) },
      };
      saveRecord(database, "loads", load);
      saveZero(database, load, zero);
      return load.id;
    });
    return { rifleId, loadIds };
  },
);

export const clearImportSource = (database: Database, load: Load): void =>
  saveRecord(database, "loads", { ...load, importSource: undefined });

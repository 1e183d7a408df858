import type { Load, NamedOffset } from "../../../validation";
import type { Database } from "../database";
import { saveRecord } from "../saveRecords";

/** Adds `offset` to `load`, or replaces the offset that has its id. */
export const saveOffset = (database: Database, load: Load, offset: NamedOffset): void => {
  const offsetsById = new Map(load.offsets?.map((storedOffset) => [storedOffset.id, storedOffset]));
  offsetsById.set(offset.id, offset);
  saveRecord(database, "loads", { ...load, offsets: [...offsetsById.values()] });
};

export const deleteOffset = (database: Database, load: Load, offsetId: string): void =>
  saveRecord(database, "loads", {
    ...load,
    offsets: load.offsets?.filter(({ id }) => id !== offsetId),
  });

import { COLLECTION_NAMES } from "./collections";
import type { Database } from "./database";

/** The keys of the unreadable records in the collections read so far. It reads no collection. */
export const listSkippedKeys = (database: Database): string[] =>
  [...database.store.getState().collections.values()].flatMap(({ skippedKeys }) => skippedKeys);

/** Reads every collection, to include the dependants of an unreadable record. */
export const findAllSkippedKeys = (database: Database): string[] =>
  COLLECTION_NAMES.flatMap((name) => database.getCollection(name).skippedKeys);

export const deleteSkippedRecords = (database: Database): void => {
  try {
    for (const key of findAllSkippedKeys(database)) database.services.keyValueStore.remove(key);
  } finally {
    database.reloadState();
  }
};

import { sum } from "d3-array";

import { COLLECTION_NAMES } from "./collections";
import { type Database, defineTransaction } from "./database";
import { listPhotoFileNames, releasePhotos } from "./recordFiles";

/** The unreadable records in the collections read so far. It reads no collection. */
export const countSkippedRecords = (database: Database): number =>
  sum(database.store.getState().collections.values(), ({ skippedIds }) => skippedIds.length);

/** Reads every collection, to include the dependants of an unreadable record. */
export const countAllSkippedRecords = (database: Database): number =>
  sum(COLLECTION_NAMES, (name) => database.getCollection(name).skippedIds.length);

/** Also deletes the photos that no remaining record names. */
export const deleteSkippedRecords = defineTransaction((database): void => {
  for (const name of COLLECTION_NAMES) {
    const { skippedIds } = database.getCollection(name);
    database.writeRecords(name, new Map(skippedIds.map((id) => [id, undefined])));
  }
  releasePhotos(database, listPhotoFileNames(database));
});

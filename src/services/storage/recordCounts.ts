import { sum } from "d3-array";

import { COLLECTION_NAMES, type CollectionName, mapCollections } from "./collections";
import type { Database } from "./database";
import { listPhotoFileNames } from "./recordFiles";
import { getCollectionPrefix } from "./storageKeys";

export const CONTENT_NAMES = [...COLLECTION_NAMES, "photos"] as const;

export type RecordCounts = Record<CollectionName, number>;
export type ContentCounts = RecordCounts & { photos: number };

/** Counts keys, so it reads no record and includes unreadable ones. */
export const countStoredRecords = (database: Database): RecordCounts => {
  const keys = database.services.keyValueStore.getAllKeys();
  return mapCollections((name) => {
    const prefix = getCollectionPrefix(database.store.getState().generation, name);
    return keys.filter((key) => key.startsWith(prefix)).length;
  });
};

export const countStoredContent = (database: Database): ContentCounts => ({
  ...countStoredRecords(database),
  photos: listPhotoFileNames(database).length,
});

export const sumCounts = (counts: RecordCounts): number => sum(Object.values(counts));

import type { Database } from "../database";
import { listActiveKeys } from "../generations";
import { countStoredRecords, sumCounts } from "../recordCounts";
import { getPhotoUri, listPhotoFileNames } from "../recordFiles";
import { findRestorableSnapshot } from "./restoreSnapshot";
import {
  deleteSnapshots,
  findLatestSnapshot,
  getManifestUri,
  getPartUri,
  type SnapshotManifest,
  type SnapshotPart,
} from "./snapshotFiles";

const KEYS_PER_PART = 200;

/** Matches stored text, not parsed records, so that an unreadable record keeps its photos. */
const QUOTED_PHOTO_NAME_PATTERN = /"([\w-]+\.(?:jpg|png))"/g;

const isCurrent = (database: Database, snapshot: SnapshotManifest): boolean => {
  const { generation, revision } = database.store.getState();
  return snapshot.generation === generation && snapshot.revision === revision;
};

/** Copies the values of `keys` until the store changes, and returns the photo names in them. */
const writeParts = async (
  database: Database,
  snapshot: SnapshotManifest,
  keys: readonly string[],
): Promise<Set<string>> => {
  const { fileSystem, keyValueStore } = database.services;
  const photoNames = new Set<string>();

  for (let index = 0; index < snapshot.partCount && isCurrent(database, snapshot); index += 1) {
    const part: SnapshotPart = keys
      .slice(index * KEYS_PER_PART, (index + 1) * KEYS_PER_PART)
      .map((key) => [key, keyValueStore.getString(key) ?? ""]);
    for (const [, value] of part) {
      for (const [, name] of value.matchAll(QUOTED_PHOTO_NAME_PATTERN)) photoNames.add(name);
    }

    // Awaiting the move yields to the event loop. Android runs no timers in the background.
    const uri = getPartUri(fileSystem, snapshot.id, index);
    fileSystem.appendText(`${uri}.tmp`, JSON.stringify(part));
    await fileSystem.moveFile(`${uri}.tmp`, uri);
  }
  return photoNames;
};

/** A force-quit in a form leaves the files of its unsaved photos. */
const deleteOrphanPhotos = (database: Database, referencedNames: ReadonlySet<string>): void => {
  for (const name of listPhotoFileNames(database)) {
    if (!referencedNames.has(name) && !database.newPhotoNames.has(name)) {
      database.services.fileSystem.deleteFile(getPhotoUri(database, name));
    }
  }
};

const isSnapshotDue = (database: Database): boolean => {
  const latestSnapshot = findLatestSnapshot(database.services.fileSystem);
  if (!latestSnapshot) return sumCounts(countStoredRecords(database)) > 0;
  return !isCurrent(database, latestSnapshot) && !findRestorableSnapshot(database);
};

/**
 * Writes a snapshot if the store is ahead of the latest one, which stays until the new one is
 * complete. A change to the store meanwhile discards the new one. Calls must not overlap.
 */
export const updateSnapshot = async (database: Database): Promise<void> => {
  if (!isSnapshotDue(database)) return;

  const { createId, fileSystem } = database.services;
  const { generation, revision } = database.store.getState();
  const keys = listActiveKeys(database);
  const snapshot: SnapshotManifest = {
    id: createId(),
    savedAt: new Date().toISOString(),
    generation,
    revision,
    partCount: Math.ceil(keys.length / KEYS_PER_PART),
    recordCounts: countStoredRecords(database),
  };

  try {
    const photoNames = await writeParts(database, snapshot, keys);
    if (!isCurrent(database, snapshot)) return;

    fileSystem.appendText(getManifestUri(fileSystem, snapshot.id), JSON.stringify(snapshot));
    deleteOrphanPhotos(database, photoNames);
  } finally {
    deleteSnapshots(fileSystem, findLatestSnapshot(fileSystem)?.id);
  }
};

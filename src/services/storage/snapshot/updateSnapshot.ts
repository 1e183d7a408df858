import type { Database } from "../database";
import { SCHEMA_VERSION } from "../migrations/migrations";
import { countStoredRecords } from "../recordCounts";
import { deleteAbandonedPhotos } from "../recordFiles";
import { getGenerationPrefix } from "../storageKeys";
import { findRestorableSnapshot, repairStore } from "./repairStore";
import {
  deleteSnapshots,
  findLatestSnapshot,
  getManifestUri,
  getPartUri,
  type SnapshotManifest,
  type SnapshotPart,
} from "./snapshotFiles";

const KEYS_PER_PART = 200;

const isCurrent = (database: Database, snapshot: SnapshotManifest): boolean => {
  const { generation, revision } = database.store.getState();
  return snapshot.generation === generation && snapshot.revision === revision;
};

/** Copies the values of `keys` until the store changes. */
const writeParts = async (
  database: Database,
  snapshot: SnapshotManifest,
  keys: readonly string[],
): Promise<void> => {
  const { fileSystem } = database.services;

  for (let index = 0; index < snapshot.partCount && isCurrent(database, snapshot); index += 1) {
    const part: SnapshotPart = keys
      .slice(index * KEYS_PER_PART, (index + 1) * KEYS_PER_PART)
      .map((key) => [key, database.journal.getString(key) ?? ""]);

    // Awaiting the move yields to the event loop. Android runs no timers in the background.
    const uri = getPartUri(fileSystem, snapshot.id, index);
    fileSystem.appendText(`${uri}.tmp`, JSON.stringify(part));
    await fileSystem.moveFile(`${uri}.tmp`, uri);
  }
};

const isSnapshotDue = (database: Database): boolean => {
  const latestSnapshot = findLatestSnapshot(database.services.fileSystem);
  if (!latestSnapshot) return database.store.getState().recordCount > 0;
  return !isCurrent(database, latestSnapshot) && !findRestorableSnapshot(database);
};

/**
 * Writes a snapshot if the store is ahead of the latest one, which stays until the new one is
 * complete. A change to the store meanwhile discards the new one. Calls must not overlap.
 */
export const updateSnapshot = async (database: Database): Promise<void> => {
  if (!isSnapshotDue(database)) return;
  // The latest snapshot may hold the only readable copy of a record that no screen has read yet.
  repairStore(database);

  const { createId, fileSystem } = database.services;
  const { generation, revision, solverDraft } = database.store.getState();
  const keys = database.journal.listKeys(getGenerationPrefix(generation));
  const snapshot: SnapshotManifest = {
    id: createId(),
    savedAt: new Date().toISOString(),
    schemaVersion: SCHEMA_VERSION,
    generation,
    revision,
    partCount: Math.ceil(keys.length / KEYS_PER_PART),
    recordCounts: countStoredRecords(database),
    hasSolverDraft: solverDraft !== undefined,
  };

  try {
    await writeParts(database, snapshot, keys);
    if (!isCurrent(database, snapshot)) return;

    fileSystem.appendText(getManifestUri(fileSystem, snapshot.id), JSON.stringify(snapshot));
    deleteAbandonedPhotos(database);
  } finally {
    deleteSnapshots(fileSystem, findLatestSnapshot(fileSystem)?.id);
  }
};

import { max } from "d3-array";

import { isRecordKey } from "../collections";
import type { Database } from "../database";
import { markGenerationObsolete } from "../generations";
import type { ChangeSet } from "../journal";
import { SCHEMA_VERSION } from "../migrations/migrations";
import { readStoredValue, storedObjectSchema } from "../readStoredValue";
import { listPhotoFileNames, releasePhotos } from "../recordFiles";
import {
  GENERATION_KEY,
  getGenerationPrefix,
  getKeySection,
  getSingletonKey,
  REVISION_KEY,
} from "../storageKeys";
import { getValueRevision, hasLostKeys, isBehindSnapshot, planRepair } from "./planRepair";
import { deleteSnapshots, findLatestSnapshot, type SnapshotManifest } from "./snapshotFiles";

/** Start-up reads these for the first solution in any case. */
const SOLVER_COLLECTIONS = ["rifles", "loads", "zeros"] as const;

/** The latest snapshot, unless an import or Delete all data has replaced its generation. */
const findApplicableSnapshot = (database: Database): SnapshotManifest | undefined => {
  const snapshot = findLatestSnapshot(database.services.fileSystem);
  return snapshot && snapshot.generation >= database.store.getState().generation
    ? snapshot
    : undefined;
};

/** A check for start-up, which reads neither the log nor the snapshot's values. */
export const hasDamageSigns = (database: Database): boolean => {
  const snapshot = findApplicableSnapshot(database);
  if (!snapshot) return false;

  const { generation, solverDraft } = database.store.getState();
  return (
    isBehindSnapshot(database, snapshot) ||
    hasLostKeys(database, snapshot) ||
    (snapshot.hasSolverDraft && !solverDraft) ||
    !readStoredValue(
      database.journal,
      getSingletonKey(generation, "preferences"),
      storedObjectSchema,
    ) ||
    SOLVER_COLLECTIONS.some((name) => database.getCollection(name).skippedIds.length > 0)
  );
};

/** The snapshot, if the store was emptied or rolled back and so lacks some of its data. */
export const findRestorableSnapshot = (database: Database): SnapshotManifest | undefined => {
  const snapshot = findApplicableSnapshot(database);
  if (!snapshot || !isBehindSnapshot(database, snapshot)) return undefined;
  return planRepair(database, snapshot).size > 0 ? snapshot : undefined;
};

/** The counters of a repaired store, in the generation whose directory holds the snapshot's photos. */
const planCounterChanges = (database: Database, snapshot: SnapshotManifest): ChangeSet => {
  const { journal } = database;
  const { generation } = snapshot;
  const keys = journal.listKeys(getGenerationPrefix(generation));
  const lastRevision = Math.max(
    database.store.getState().revision,
    snapshot.revision,
    max(keys, (key) => getValueRevision(journal.getString(key))) ?? 0,
  );

  return new Map([
    [getSingletonKey(generation, "isObsolete"), null],
    [getSingletonKey(generation, "schemaVersion"), String(SCHEMA_VERSION)],
    [getSingletonKey(generation, "recordCount"), String(keys.filter(isRecordKey).length)],
    [GENERATION_KEY, String(generation)],
    [REVISION_KEY, String(lastRevision + 1)],
  ]);
};

/** Applies `planRepair` and sets `lastRepair`. On a full phone the result is kept in memory. */
export const repairStore = (database: Database): void => {
  const snapshot = findApplicableSnapshot(database);
  if (!snapshot) return;
  const changes = planRepair(database, snapshot);
  if (
    changes.size === 0 &&
    !isBehindSnapshot(database, snapshot) &&
    !hasLostKeys(database, snapshot)
  )
    return;

  database.journal.stageChanges(changes);
  database.journal.stageChanges(planCounterChanges(database, snapshot));
  database.journal.flushChanges();
  database.reloadState();

  const restoredSections = [...changes.keys()]
    .filter((key) => changes.get(key) !== null)
    .map(getKeySection);
  database.store.setState({ lastRepair: { savedAt: snapshot.savedAt, restoredSections } });
};

/** For a declined restore: deletes the snapshot and the photos that only its records name. */
export const discardSnapshot = (database: Database, snapshot: SnapshotManifest): void =>
  database.runTransaction(({ cleanups }) => {
    if (snapshot.generation === database.store.getState().generation) {
      releasePhotos(database, listPhotoFileNames(database));
    } else {
      markGenerationObsolete(database, snapshot.generation);
    }
    cleanups.push(() => deleteSnapshots(database.services.fileSystem));
  });

import { attemptCleanup } from "./attemptCleanup";
import { Database, type StorageServices } from "./database";
import { estimateUnexportedSince } from "./exportStatus";
import { deleteObsoleteGenerations } from "./generations";
import { FIRST_SCHEMA_VERSION, SCHEMA_VERSION } from "./migrations/migrations";
import { hasFormDraft } from "./recordFiles";
import { findRestorableSnapshot, hasDamageSigns, repairStore } from "./snapshot/repairStore";
import { findLatestSnapshot } from "./snapshot/snapshotFiles";
import { deleteTemporaryFiles } from "./temporaryFiles";

/** Whether a later release wrote the store or its snapshot. If so, nothing may be written. */
export const hasNewerData = ({ openedVersion, services }: Database): boolean =>
  Math.max(openedVersion, findLatestSnapshot(services.fileSystem)?.schemaVersion ?? 0) >
  SCHEMA_VERSION;

/** Opens the store and repairs single values. An emptied or rolled-back store waits for the user. */
export const openDatabase = (services: StorageServices): Database => {
  const database = new Database(services);
  if (!hasNewerData(database) && hasDamageSigns(database) && !findRestorableSnapshot(database)) {
    repairStore(database);
  }
  return database;
};

/** Stores a migration, and completes or removes what the previous run left unfinished. */
export const completeStartUp = (database: Database): void => {
  if (database.openedVersion === FIRST_SCHEMA_VERSION) {
    attemptCleanup(() => estimateUnexportedSince(database));
  }
  database.journal.flushChanges();
  attemptCleanup(() => deleteObsoleteGenerations(database));
  // `recoverFormDraft` first takes the camera's photo from these files, and then deletes them.
  if (!hasFormDraft(database)) {
    attemptCleanup(() => deleteTemporaryFiles(database.services.fileSystem));
  }
};

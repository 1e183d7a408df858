import { updateAppLockFile } from "./appLockFile";
import type { Database } from "./database";
import { findUnusedGeneration, planGenerationSwitch } from "./generations";
import { getGenerationsUri } from "./recordFiles";
import { deleteSnapshots } from "./snapshot/snapshotFiles";
import { deleteTemporaryFiles } from "./temporaryFiles";

/**
 * Returns to the state of a fresh install, except that the app lock keeps its setting. After a
 * `StorageError` all data is still there. After any other error the next start-up deletes the rest.
 */
export const deleteAllData = (database: Database): void => {
  const { journal } = database;
  const { fileSystem } = database.services;
  const generation = findUnusedGeneration(database);

  deleteTemporaryFiles(fileSystem);
  journal.commitChanges(planGenerationSwitch(database, generation));
  database.reloadState();

  deleteSnapshots(fileSystem);
  fileSystem.deleteDirectory(getGenerationsUri(database));
  updateAppLockFile(fileSystem, database.store.getState().preferences.isAppLockEnabled);
  try {
    journal.eraseStore();
  } finally {
    journal.stageChanges(planGenerationSwitch(database, generation));
    journal.flushChanges();
    database.reloadState();
  }
};

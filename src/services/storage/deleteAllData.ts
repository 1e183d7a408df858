import type { KeyValueStore } from "../device";
import type { Database } from "./database";
import { createEmptyGeneration } from "./generations";
import { getGenerationsUri } from "./recordFiles";
import { deleteSnapshots } from "./snapshot/snapshotFiles";
import { deleteTemporaryFiles } from "./temporaryFiles";

/** Exceeds the page size of every supported device, which is 4 or 16 KB. */
const PADDING_LENGTH = 64 * 1024;

/**
 * MMKV's `remove` only appends to its file, and `clearAll` truncates the file to one page without
 * zeroing that page. The padding overwrites it.
 */
const eraseStore = (keyValueStore: KeyValueStore): void => {
  keyValueStore.clearAll();
  keyValueStore.set("padding", "0".repeat(PADDING_LENGTH));
  keyValueStore.clearAll();
};

/** Returns to the state of a fresh install, except that the app lock keeps its setting. */
export const deleteAllData = (database: Database): void => {
  const { fileSystem, keyValueStore } = database.services;
  const { isAppLockEnabled } = database.store.getState().preferences;

  deleteSnapshots(fileSystem);
  deleteTemporaryFiles(fileSystem);

  const generation = createEmptyGeneration(database);
  const activateEmptyGeneration = (): void => {
    database.switchGeneration(generation);
    database.updatePreferences({ isAppLockEnabled });
  };

  // After this switch, the next start-up completes an interrupted deletion.
  activateEmptyGeneration();
  fileSystem.deleteDirectory(getGenerationsUri(database));
  try {
    eraseStore(keyValueStore);
  } finally {
    activateEmptyGeneration();
  }
};

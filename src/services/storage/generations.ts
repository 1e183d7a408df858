import type { Database } from "./database";
import { getGenerationsUri } from "./recordFiles";
import { getGenerationPrefix } from "./storageKeys";

const GENERATION_PREFIX_PATTERN = /^\d+\//;

export const listActiveKeys = (database: Database): string[] => {
  const prefix = getGenerationPrefix(database.store.getState().generation);
  return database.services.keyValueStore.getAllKeys().filter((key) => key.startsWith(prefix));
};

/** Deletes the keys and files of replaced data and of unfinished imports. */
export const deleteInactiveGenerations = (database: Database): void => {
  const { fileSystem, keyValueStore } = database.services;
  const { generation } = database.store.getState();
  const activePrefix = getGenerationPrefix(generation);

  // Files go first, because removing an MMKV key needs disk space.
  for (const name of fileSystem.listEntryNames(getGenerationsUri(database))) {
    if (name !== String(generation)) fileSystem.deleteDirectory(getGenerationsUri(database, name));
  }
  for (const key of keyValueStore.getAllKeys()) {
    if (!key.startsWith(activePrefix) && GENERATION_PREFIX_PATTERN.test(key)) {
      keyValueStore.remove(key);
    }
  }
};

/** Returns the number of a generation without keys or files. */
export const createEmptyGeneration = (database: Database): number => {
  deleteInactiveGenerations(database);
  return database.store.getState().generation + 1;
};

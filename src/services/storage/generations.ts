import type { UserPreferences } from "../../validation";
import type { Database } from "./database";
import type { ChangeSet } from "./journal";
import { SCHEMA_VERSION } from "./migrations/migrations";
import { getGenerationsUri } from "./recordFiles";
import { deleteSnapshots, findLatestSnapshot } from "./snapshot/snapshotFiles";
import {
  GENERATION_KEY,
  getGenerationPrefix,
  getKeyGeneration,
  getSingletonKey,
  REVISION_KEY,
} from "./storageKeys";

const getObsoleteKey = (generation: number): string => getSingletonKey(generation, "isObsolete");

/** The generation in use, and each one that has a key or a directory. */
const listGenerations = (database: Database): number[] => {
  const directoryNames = database.services.fileSystem.listEntryNames(getGenerationsUri(database));
  return [
    ...new Set([
      database.store.getState().generation,
      ...database.journal.listKeys().flatMap((key) => getKeyGeneration(key) ?? []),
      ...directoryNames.map(Number).filter(Number.isInteger),
    ]),
  ];
};

export const markGenerationObsolete = (database: Database, generation: number): void =>
  database.journal.commitChanges(new Map([[getObsoleteKey(generation), "true"]]));

export const findUnusedGeneration = (database: Database): number =>
  Math.max(...listGenerations(database)) + 1;

/** The changes that replace all data with that of `generation`. The app lock keeps its setting. */
export const planGenerationSwitch = (
  database: Database,
  generation: number,
  newPreferences: Partial<UserPreferences> = {},
): ChangeSet => {
  const state = database.store.getState();
  const revision = state.revision + 1;
  const { isAppLockEnabled } = state.preferences;
  const changes: ChangeSet = new Map(
    listGenerations(database).map((oldGeneration) => [getObsoleteKey(oldGeneration), "true"]),
  );

  return changes
    .set(getObsoleteKey(generation), null)
    .set(getSingletonKey(generation, "schemaVersion"), String(SCHEMA_VERSION))
    .set(
      getSingletonKey(generation, "preferences"),
      JSON.stringify({ ...newPreferences, isAppLockEnabled, revision }),
    )
    .set(GENERATION_KEY, String(generation))
    .set(REVISION_KEY, String(revision));
};

/** Deletes the generations that are marked as replaced, or as an unfinished import. */
export const deleteObsoleteGenerations = (database: Database): void => {
  const { journal } = database;
  const { fileSystem } = database.services;

  for (const generation of listGenerations(database)) {
    if (journal.getString(getObsoleteKey(generation)) === undefined) continue;

    // Files go first, because removing an MMKV key needs disk space.
    if (findLatestSnapshot(fileSystem)?.generation === generation) deleteSnapshots(fileSystem);
    fileSystem.deleteDirectory(getGenerationsUri(database, String(generation)));
    journal.commitChanges(
      new Map(journal.listKeys(getGenerationPrefix(generation)).map((key) => [key, null])),
    );
  }
};

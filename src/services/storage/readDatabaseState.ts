import { mode } from "d3-array";
import { z } from "zod";

import { getInitialUnitSettings } from "../../units/regionalUnits";
import { type SolverDraft, solverDraftSchema, type UserPreferences } from "../../validation";
import type { FileSystem, Services } from "../device";
import { hasAppLockFile } from "./appLockFile";
import { type CollectionName, isRecordKey } from "./collections";
import type { Journal } from "./journal";
import { FIRST_SCHEMA_VERSION } from "./migrations/migrations";
import { parsePreferences } from "./parsePreferences";
import type { LoadedCollection } from "./readCollection";
import { readStoredValue } from "./readStoredValue";
import { findLatestSnapshot, readSnapshotValues } from "./snapshot/snapshotFiles";
import {
  GENERATION_KEY,
  getGenerationPrefix,
  getKeyGeneration,
  getSingletonKey,
  INITIAL_GENERATION,
  REVISION_KEY,
} from "./storageKeys";

export type DatabaseState = {
  generation: number;
  revision: number;
  /** The number of record keys that the transactions have left. Fewer keys mean that some are lost. */
  recordCount: number;
  preferences: UserPreferences;
  solverDraft: SolverDraft | undefined;
  /** The record keys at the time of opening. A collection is always read before its first write. */
  storedKeys: readonly string[];
  /** A cache that `getCollection` fills on first use, so that start-up does not read the log. */
  collections: Map<CollectionName, LoadedCollection<CollectionName>>;
  /** The time of the snapshot, and the section of each value taken from it, until the user is told. */
  lastRepair?: { savedAt: string; restoredSections: string[] };
};

const counterSchema = z.int().nonnegative();

/** The generation that `GENERATION_KEY` names or, if that one has no data, the one with the most. */
export const findActiveGeneration = (journal: Journal): number => {
  const namedGeneration =
    readStoredValue(journal, GENERATION_KEY, counterSchema) ?? INITIAL_GENERATION;
  const isUsable = (generation: number): boolean =>
    journal.getString(getSingletonKey(generation, "isObsolete")) === undefined;
  const hasVersion = journal.getString(getSingletonKey(namedGeneration, "schemaVersion"));
  if (hasVersion && isUsable(namedGeneration)) return namedGeneration;

  const keyGenerations = journal.listKeys().flatMap((key) => getKeyGeneration(key) ?? []);
  return mode(keyGenerations.filter(isUsable)) ?? INITIAL_GENERATION;
};

/** A missing or invalid version counts as the first. */
export const readSchemaVersion = (journal: Journal, generation: number): number =>
  readStoredValue(
    journal,
    getSingletonKey(generation, "schemaVersion"),
    z.int().min(FIRST_SCHEMA_VERSION),
  ) ?? FIRST_SCHEMA_VERSION;

/** For a store without preferences. Version 1 kept the setting only there and in the snapshot. */
const wasAppLockEnabled = (fileSystem: FileSystem): boolean => {
  if (hasAppLockFile(fileSystem)) return true;
  const snapshot = findLatestSnapshot(fileSystem);
  if (!snapshot) return false;

  const preferencesKey = getSingletonKey(snapshot.generation, "preferences");
  return parsePreferences(readSnapshotValues(fileSystem, snapshot).get(preferencesKey) ?? "{}")
    .isAppLockEnabled;
};

export const readDatabaseState = (
  journal: Journal,
  { fileSystem, locale }: Pick<Services, "fileSystem" | "locale">,
): DatabaseState => {
  const generation = findActiveGeneration(journal);
  const storedKeys = journal.listKeys(getGenerationPrefix(generation)).filter(isRecordKey);
  const recordCountKey = getSingletonKey(generation, "recordCount");
  const solverDraftKey = getSingletonKey(generation, "solverDraft");
  const preferencesText =
    journal.getString(getSingletonKey(generation, "preferences")) ??
    JSON.stringify({ isAppLockEnabled: wasAppLockEnabled(fileSystem) });
  // Version 1 could store records without preferences, and then used metric units.
  const initialUnitSettings =
    storedKeys.length === 0 ? getInitialUnitSettings(locale.getRegionalUnits()) : undefined;

  return {
    generation,
    revision: readStoredValue(journal, REVISION_KEY, counterSchema) ?? 0,
    recordCount: readStoredValue(journal, recordCountKey, counterSchema) ?? storedKeys.length,
    preferences: parsePreferences(preferencesText, initialUnitSettings),
    solverDraft: readStoredValue(journal, solverDraftKey, solverDraftSchema),
    storedKeys,
    collections: new Map(),
  };
};

import { z } from "zod";

import { solverDraftSchema } from "../../../validation";
import { type CollectionName, COLLECTIONS, isRecordKey } from "../collections";
import type { Database } from "../database";
import type { ChangeSet } from "../journal";
import { parseStoredValue, storedObjectSchema } from "../readStoredValue";
import { countStoredRecords, sumCounts } from "../recordCounts";
import { getKeySection, getTombstoneKey } from "../storageKeys";
import { readSnapshotValues, type SnapshotManifest } from "./snapshotFiles";

const SINGLETON_SCHEMAS: Partial<Record<string, z.ZodType>> = {
  // An invalid setting resets only itself, so any object is readable.
  preferences: storedObjectSchema,
  solverDraft: solverDraftSchema,
};

const revisionSchema = z.object({ revision: z.int() });

/** The revision at which a value or a tombstone was written; 0 for version 1 and for imports. */
export const getValueRevision = (text: string | undefined): number =>
  parseStoredValue(text, revisionSchema)?.revision ?? 0;

/** Always `false` for a key that holds no user data. */
const isReadable = (key: string, text: string | undefined): boolean => {
  const section = getKeySection(key);
  if (!isRecordKey(key))
    return Boolean(parseStoredValue(text, SINGLETON_SCHEMAS[section] ?? z.never()));

  const record = parseStoredValue<{ id: string }>(
    text,
    COLLECTIONS[section as CollectionName].schema,
  );
  return record !== undefined && key.endsWith(`/${record.id}`);
};

/** Whether the store was emptied or rolled back, or has a damaged revision. */
export const isBehindSnapshot = (database: Database, snapshot: SnapshotManifest): boolean => {
  const { generation, revision } = database.store.getState();
  return generation < snapshot.generation || revision < snapshot.revision;
};

/** Whether there are fewer record keys than the store, or a snapshot of its revision, counted. */
export const hasLostKeys = (database: Database, snapshot: SnapshotManifest): boolean => {
  const { recordCount, revision } = database.store.getState();
  const expectedCount =
    revision === snapshot.revision ? sumCounts(snapshot.recordCounts) : recordCount;
  return sumCounts(countStoredRecords(database)) < expectedCount;
};

/**
 * The values to take from `snapshot`: those that are unreadable or lost in the store and, after a
 * rollback, later edits and deletions. Each decision but the first needs two independent signs, so
 * that no single damaged key replaces a readable value or brings back a deleted record.
 */
export const planRepair = (database: Database, snapshot: SnapshotManifest): ChangeSet => {
  const { journal } = database;
  const snapshotValues = readSnapshotValues(database.services.fileSystem, snapshot);
  const isBehind = isBehindSnapshot(database, snapshot);
  const canHaveLostKeys = isBehind || hasLostKeys(database, snapshot);

  const isOutdated = (key: string, snapshotKey: string): boolean =>
    isBehind &&
    getValueRevision(journal.getString(key)) < getValueRevision(snapshotValues.get(snapshotKey));

  const needsSnapshotValue = (key: string): boolean => {
    const text = journal.getString(key);
    if (text !== undefined) return !isReadable(key, text) || isOutdated(key, key);
    if (!isRecordKey(key)) return true;

    const tombstoneKey = getTombstoneKey(key);
    return journal.getString(tombstoneKey) === undefined
      ? canHaveLostKeys
      : isOutdated(tombstoneKey, key);
  };

  const changes: ChangeSet = new Map(
    [...snapshotValues].filter(
      ([key, text]) =>
        text !== journal.getString(key) && needsSnapshotValue(key) && isReadable(key, text),
    ),
  );
  for (const key of isBehind ? journal.listKeys().filter(isRecordKey) : []) {
    const tombstoneKey = getTombstoneKey(key);
    const tombstone = snapshotValues.get(tombstoneKey);
    if (tombstone && isOutdated(key, tombstoneKey))
      changes.set(key, null).set(tombstoneKey, tombstone);
  }
  return changes;
};

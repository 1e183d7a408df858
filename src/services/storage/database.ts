import { createStore, type StoreApi } from "zustand/vanilla";

import { type SolverDraft, type UserPreferences, userPreferencesSchema } from "../../validation";
import type { Services } from "../device";
import { updateAppLockFile } from "./appLockFile";
import { attemptCleanup } from "./attemptCleanup";
import type { CollectionName, RecordMap, StoredRecord } from "./collections";
import { type ChangeSet, Journal } from "./journal";
import { SCHEMA_VERSION } from "./migrations/migrations";
import { planStoreMigration } from "./migrations/planStoreMigration";
import { type LoadedCollection, readCollection } from "./readCollection";
import {
  type DatabaseState,
  findActiveGeneration,
  readDatabaseState,
  readSchemaVersion,
} from "./readDatabaseState";
import { getRecordKey, getSingletonKey, getTombstoneKey, REVISION_KEY } from "./storageKeys";

export type StorageServices = Pick<
  Services,
  "keyValueStore" | "fileSystem" | "createId" | "locale"
>;

/** New records by id. `undefined` deletes the record. */
type RecordChanges = ReadonlyMap<string, StoredRecord | undefined>;

type Transaction = {
  /** The revision of the store after the commit. */
  revision: number;
  changes: ChangeSet;
  /** File operations. They run after the commit, and their failures are ignored. */
  cleanups: (() => void)[];
};

/** The stored data and its observable copy. Opening it writes nothing. */
export class Database {
  readonly services: StorageServices;
  readonly journal: Journal;
  readonly store: StoreApi<DatabaseState>;
  /** The schema version of the store before any migration. */
  readonly openedVersion: number;
  /** The photos stored since start-up. An open form may hold one that no record names yet. */
  readonly newPhotoNames = new Set<string>();
  private transaction: Transaction | undefined;

  constructor(services: StorageServices) {
    this.services = services;
    this.journal = new Journal(services.keyValueStore);

    const generation = findActiveGeneration(this.journal);
    this.openedVersion = readSchemaVersion(this.journal, generation);
    if (this.openedVersion < SCHEMA_VERSION) {
      this.journal.stageChanges(planStoreMigration(this.journal, generation, this.openedVersion));
    }
    this.store = createStore(() => readDatabaseState(this.journal, services));
  }

  getCollection<Name extends CollectionName>(name: Name): LoadedCollection<Name> {
    const { collections } = this.store.getState();
    if (!collections.has(name)) {
      const collection = readCollection(this, name);
      collections.set(name, collection);
      // The first use is often a render, during which subscribers must not be notified.
      if (collection.skippedIds.length > 0) queueMicrotask(() => this.store.setState({}));
    }
    return collections.get(name) as LoadedCollection<Name>;
  }

  /** The returned map keeps its identity until the collection changes. */
  getRecords<Name extends CollectionName>(name: Name): RecordMap<Name> {
    return this.getCollection(name).records;
  }

  /**
   * Stores all writes of the synchronous `writeData` or, if it or the commit throws, none of them.
   * Reads inside it see its writes, and a nested call joins the outer transaction.
   */
  runTransaction<Result>(writeData: (transaction: Transaction) => Result): Result {
    if (this.transaction) return writeData(this.transaction);
    if (this.openedVersion > SCHEMA_VERSION) {
      throw new Error(`A store of schema version ${this.openedVersion} is read-only`);
    }

    const previousState = this.store.getState();
    const transaction: Transaction = {
      revision: previousState.revision + 1,
      changes: new Map(),
      cleanups: [],
    };
    let result: Result;
    this.transaction = transaction;
    try {
      result = writeData(transaction);
      this.commitTransaction(transaction);
    } catch (error) {
      this.store.setState(previousState);
      throw error;
    } finally {
      this.transaction = undefined;
    }
    transaction.cleanups.forEach(attemptCleanup);
    return result;
  }

  /** Does not validate; `saveRecords` and `deleteRecord` build on it. */
  writeRecords(name: CollectionName, recordChanges: RecordChanges): void {
    if (recordChanges.size === 0) return;

    this.runTransaction(({ changes, revision }) => {
      const records = new Map<string, StoredRecord>(this.getRecords(name));
      const skippedIds = this.getCollection(name).skippedIds.filter((id) => !recordChanges.has(id));
      const previousKeyCount = records.size + this.getCollection(name).skippedIds.length;
      const { collections, generation, preferences, recordCount } = this.store.getState();

      for (const [id, record] of recordChanges) {
        const key = getRecordKey(generation, name, id);
        const tombstoneKey = getTombstoneKey(key);
        if (record) {
          if (!records.has(id)) changes.set(tombstoneKey, null);
          changes.set(key, JSON.stringify({ ...record, revision }));
          records.set(id, record);
        } else {
          changes.set(key, null).set(tombstoneKey, JSON.stringify({ revision }));
          records.delete(id);
        }
      }
      this.store.setState({
        collections: new Map(collections).set(name, { records, skippedIds }),
        recordCount: recordCount + records.size + skippedIds.length - previousKeyCount,
      });
      if (!preferences.unexportedSince) {
        this.updatePreferences({ unexportedSince: new Date().toISOString() });
      }
    });
  }

  updatePreferences(newValues: Partial<UserPreferences>): void {
    this.runTransaction(({ changes, cleanups, revision }) => {
      const state = this.store.getState();
      const preferences = userPreferencesSchema.parse({ ...state.preferences, ...newValues });
      changes.set(
        getSingletonKey(state.generation, "preferences"),
        JSON.stringify({ ...preferences, revision }),
      );
      if ("isAppLockEnabled" in newValues) {
        cleanups.push(() =>
          updateAppLockFile(this.services.fileSystem, preferences.isAppLockEnabled),
        );
      }
      this.store.setState({ preferences });
    });
  }

  /** Outside any transaction, and never fails: on a full phone the draft is kept in memory. */
  saveSolverDraft(solverDraft: SolverDraft): void {
    const key = getSingletonKey(this.store.getState().generation, "solverDraft");
    this.journal.stageChanges(new Map([[key, JSON.stringify(solverDraft)]]));
    this.journal.flushChanges();
    this.store.setState({ solverDraft });
  }

  /** Discards the observable copy after direct changes to `journal`. */
  reloadState(): void {
    this.store.setState(readDatabaseState(this.journal, this.services));
  }

  private commitTransaction({ changes, revision }: Transaction): void {
    if (changes.size === 0) return;

    const { generation, recordCount } = this.store.getState();
    changes
      .set(getSingletonKey(generation, "schemaVersion"), String(SCHEMA_VERSION))
      .set(getSingletonKey(generation, "recordCount"), String(recordCount))
      .set(REVISION_KEY, String(revision));
    this.journal.commitChanges(changes);
    this.store.setState({ revision });
  }
}

/** Returns `writeData` as a function that runs in one transaction. */
export const defineTransaction =
  <Parameters extends unknown[], Result>(
    writeData: (database: Database, ...parameters: Parameters) => Result,
  ) =>
  (database: Database, ...parameters: Parameters): Result =>
    database.runTransaction(() => writeData(database, ...parameters));

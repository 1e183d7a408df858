import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type SolverDraft,
  solverDraftSchema,
  type UserPreferences,
  userPreferencesSchema,
} from "../../validation";
import type { KeyValueStore, Services } from "../device";
import { type CollectionName, type RecordMap, type StoredRecord } from "./collections";
import { type LoadedCollection, readCollection } from "./readCollection";
import { readPreferences } from "./readPreferences";
import { readStoredValue } from "./readStoredValue";
import {
  GENERATION_KEY,
  getRecordKey,
  getSingletonKey,
  INITIAL_GENERATION,
  REVISION_KEY,
  SCHEMA_VERSION,
} from "./storageKeys";

export type StorageServices = Pick<Services, "keyValueStore" | "fileSystem" | "createId">;

/** A change without `record` deletes the record. */
export type RecordChange = { collection: CollectionName; id: string; record?: StoredRecord };

type DatabaseState = {
  generation: number;
  revision: number;
  preferences: UserPreferences;
  solverDraft: SolverDraft | undefined;
  /** The keys at the time of opening. A collection is always read before its first write. */
  storedKeys: readonly string[];
  /** A cache that `getCollection` fills on first use, so that start-up does not read the log. */
  collections: Map<CollectionName, LoadedCollection<CollectionName>>;
};

const readInitialState = (keyValueStore: KeyValueStore): DatabaseState => {
  const generation = readStoredValue(keyValueStore, GENERATION_KEY, z.int()) ?? INITIAL_GENERATION;
  const preferencesKey = getSingletonKey(generation, "preferences");
  const solverDraftKey = getSingletonKey(generation, "solverDraft");

  return {
    generation,
    revision: readStoredValue(keyValueStore, REVISION_KEY, z.int()) ?? 0,
    preferences: readPreferences(keyValueStore, preferencesKey),
    solverDraft: readStoredValue(keyValueStore, solverDraftKey, solverDraftSchema),
    storedKeys: keyValueStore.getAllKeys(),
    collections: new Map(),
  };
};

/**
 * The stored data and its observable copy. A write reaches storage first, and throws on failure.
 */
export class Database {
  readonly services: StorageServices;
  readonly store: StoreApi<DatabaseState>;
  /** The photos stored since start-up. An open form may hold one that no record names yet. */
  readonly newPhotoNames = new Set<string>();

  constructor(services: StorageServices) {
    this.services = services;
    this.store = createStore(() => readInitialState(services.keyValueStore));
  }

  getCollection<Name extends CollectionName>(name: Name): LoadedCollection<Name> {
    const { collections, generation, storedKeys } = this.store.getState();
    if (!collections.has(name)) {
      const { keyValueStore } = this.services;
      const getRecords = this.getRecords.bind(this);
      const collection = readCollection(name, {
        keyValueStore,
        generation,
        storedKeys,
        getRecords,
      });
      collections.set(name, collection);
      // The first use is often a render, during which subscribers must not be notified.
      if (collection.skippedKeys.length > 0) queueMicrotask(() => this.store.setState({}));
    }
    return collections.get(name) as LoadedCollection<Name>;
  }

  /** The returned map keeps its identity until the collection changes. */
  getRecords<Name extends CollectionName>(name: Name): RecordMap<Name> {
    return this.getCollection(name).records;
  }

  /**
   * Writes `changes` in order, without validation; `saveRecords` and `deleteRecord` build on it.
   * If a write fails, the store still receives the changes before it.
   */
  writeChanges(changes: readonly RecordChange[]): void {
    const changedRecords = new Map<CollectionName, Map<string, StoredRecord>>();
    try {
      for (const { collection, id, record } of changes) {
        const records = changedRecords.get(collection) ?? new Map(this.getRecords(collection));
        this.writeValue(getRecordKey(this.store.getState().generation, collection, id), record);
        if (record) records.set(id, record);
        else records.delete(id);
        changedRecords.set(collection, records);
      }
    } finally {
      const collections = new Map(this.store.getState().collections);
      for (const [name, records] of changedRecords) {
        collections.set(name, { ...this.getCollection(name), records });
      }
      if (changedRecords.size > 0) this.publishChange({ collections });
    }
  }

  updatePreferences(changes: Partial<UserPreferences>): void {
    const state = this.store.getState();
    const preferences = userPreferencesSchema.parse({ ...state.preferences, ...changes });
    this.writeValue(getSingletonKey(state.generation, "preferences"), preferences);
    this.publishChange({ preferences });
  }

  /** Runs on each step of a drag, so it does not advance the revision. */
  saveSolverDraft(solverDraft: SolverDraft): void {
    this.writeValue(getSingletonKey(this.store.getState().generation, "solverDraft"), solverDraft);
    this.store.setState({ solverDraft });
  }

  /** Replaces all data with that of `generation`, in one write. */
  switchGeneration(generation: number): void {
    const { keyValueStore } = this.services;
    keyValueStore.set(GENERATION_KEY, String(generation));
    this.publishChange(readInitialState(keyValueStore));
  }

  /** Discards the observable copy after direct writes to `keyValueStore`. */
  reloadState(): void {
    this.store.setState(readInitialState(this.services.keyValueStore));
  }

  /** The revision is written after the change, so a rollback that loses the change loses it too. */
  private publishChange(changedState: Partial<DatabaseState>): void {
    const revision = this.store.getState().revision + 1;
    try {
      this.services.keyValueStore.set(REVISION_KEY, String(revision));
    } catch {
      // The change itself is stored, and the next change writes the revision again.
    }
    this.store.setState({ ...changedState, revision });
  }

  /** An undefined `value` removes the key. */
  private writeValue(key: string, value: object | undefined): void {
    const { keyValueStore } = this.services;
    const versionKey = getSingletonKey(this.store.getState().generation, "schemaVersion");
    if (keyValueStore.getString(versionKey) === undefined) {
      keyValueStore.set(versionKey, String(SCHEMA_VERSION));
    }

    if (value) keyValueStore.set(key, JSON.stringify(value));
    else keyValueStore.remove(key);
  }
}

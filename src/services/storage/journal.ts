import { z } from "zod";

import type { KeyValueStore } from "../device";
import { attemptCleanup } from "./attemptCleanup";
import { readStoredValue } from "./readStoredValue";

const CHANGE_SET_KEY = "changeSet";
const changeSetSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** Exceeds the page size of every supported device, which is 4 or 16 KB. */
const PADDING_LENGTH = 64 * 1024;

/** New values by key. `null` removes the key. */
export type ChangeSet = Map<string, string | null>;

/** The device refused a write, and nothing was changed. */
export class StorageError extends Error {}

/**
 * Makes several writes atomic. A change set is first stored under one key and then applied key by
 * key. Until all of it is applied, also after a restart, reads take their values from it.
 */
export class Journal {
  private readonly keyValueStore: KeyValueStore;
  private pendingChanges: ChangeSet;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
    this.pendingChanges = new Map(readStoredValue(keyValueStore, CHANGE_SET_KEY, changeSetSchema));
  }

  getString(key: string): string | undefined {
    if (!this.pendingChanges.has(key)) return this.keyValueStore.getString(key);
    return this.pendingChanges.get(key) ?? undefined;
  }

  listKeys(prefix: string = ""): string[] {
    const hasPrefix = (key: string): boolean => key.startsWith(prefix);
    const storedKeys = this.keyValueStore.getAllKeys().filter(hasPrefix);
    if (this.pendingChanges.size === 0) return storedKeys;

    const keys = new Set([...storedKeys, ...[...this.pendingChanges.keys()].filter(hasPrefix)]);
    return [...keys].filter((key) => this.pendingChanges.get(key) !== null);
  }

  /** Stores all of `changes`, or none of them and throws a `StorageError`. */
  commitChanges(changes: ChangeSet): void {
    const allChanges = new Map([...this.pendingChanges, ...changes]);
    if (allChanges.size === 0) return;

    try {
      this.keyValueStore.set(CHANGE_SET_KEY, JSON.stringify([...allChanges]));
    } catch (cause) {
      throw new StorageError(`Cannot write key ${CHANGE_SET_KEY}: ${cause}`, { cause });
    }
    this.pendingChanges = allChanges;
    attemptCleanup(() => this.applyPendingChanges());
  }

  /** Makes `changes` readable without a write. The next successful commit stores them. */
  stageChanges(changes: ChangeSet): void {
    for (const [key, value] of changes) this.pendingChanges.set(key, value);
  }

  /** Stores the staged and the partly applied changes, if the device accepts writes. */
  flushChanges(): void {
    attemptCleanup(() => this.commitChanges(new Map()));
  }

  /**
   * MMKV's `remove` only appends to its file, and `clearAll` truncates the file to one page without
   * zeroing that page. The padding overwrites it.
   */
  eraseStore(): void {
    this.pendingChanges.clear();
    this.keyValueStore.clearAll();
    this.keyValueStore.set("padding", "0".repeat(PADDING_LENGTH));
    this.keyValueStore.clearAll();
  }

  private applyPendingChanges(): void {
    for (const [key, value] of this.pendingChanges) {
      if (value === null) this.keyValueStore.remove(key);
      else this.keyValueStore.set(key, value);
    }
    this.keyValueStore.remove(CHANGE_SET_KEY);
    this.pendingChanges.clear();
  }
}

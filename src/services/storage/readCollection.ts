import type { KeyValueStore } from "../device";
import {
  type CollectionName,
  COLLECTIONS,
  getReferencedId,
  type RecordMap,
  type RecordTypes,
} from "./collections";
import { readStoredValue } from "./readStoredValue";
import { getCollectionPrefix } from "./storageKeys";

export type LoadedCollection<Name extends CollectionName> = {
  records: RecordMap<Name>;
  /** Keys that stay in storage unread: invalid records and the records that depend on them. */
  skippedKeys: readonly string[];
};

type CollectionSource = {
  keyValueStore: KeyValueStore;
  generation: number;
  storedKeys: readonly string[];
  getRecords: <Name extends CollectionName>(name: Name) => RecordMap<Name>;
};

/** Reads the valid records of a collection. No returned record has a dangling reference. */
export const readCollection = <Name extends CollectionName>(
  name: Name,
  { keyValueStore, generation, storedKeys, getRecords }: CollectionSource,
): LoadedCollection<Name> => {
  const { schema, references } = COLLECTIONS[name];
  const prefix = getCollectionPrefix(generation, name);
  const keys = storedKeys.filter((key) => key.startsWith(prefix));
  const records = new Map<string, RecordTypes[Name]>();
  const skippedKeys: string[] = [];

  for (const key of keys) {
    const record = readStoredValue(keyValueStore, key, schema);
    if (record && key === prefix + record.id) records.set(record.id, record);
    else skippedKeys.push(key);
  }

  for (const reference of references) {
    const targets = reference.target === name ? records : getRecords(reference.target);
    for (const record of records.values()) {
      const targetId = getReferencedId(record, reference);
      if (targetId === undefined || targets.has(targetId)) continue;

      if (reference.onDelete === "clear") {
        records.set(record.id, { ...record, [reference.field]: undefined });
      } else {
        records.delete(record.id);
        skippedKeys.push(prefix + record.id);
      }
    }
  }
  return { records, skippedKeys };
};

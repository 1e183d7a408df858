import {
  type CollectionName,
  COLLECTIONS,
  getReferencedId,
  type RecordMap,
  type RecordTypes,
} from "./collections";
import type { Database } from "./database";
import { readStoredValue } from "./readStoredValue";
import { getCollectionPrefix } from "./storageKeys";

export type LoadedCollection<Name extends CollectionName> = {
  records: RecordMap<Name>;
  /** Records that stay in storage unread: invalid ones and those that depend on them. */
  skippedIds: readonly string[];
};

/** Reads the valid records of a collection. No returned record has a dangling reference. */
export const readCollection = <Name extends CollectionName>(
  database: Database,
  name: Name,
): LoadedCollection<Name> => {
  const { generation, storedKeys } = database.store.getState();
  const { schema, references } = COLLECTIONS[name];
  const prefix = getCollectionPrefix(generation, name);
  const records = new Map<string, RecordTypes[Name]>();
  const skippedIds: string[] = [];

  for (const key of storedKeys.filter((storedKey) => storedKey.startsWith(prefix))) {
    const id = key.slice(prefix.length);
    const record = readStoredValue(database.journal, key, schema);
    if (record?.id === id) records.set(id, record);
    else skippedIds.push(id);
  }

  for (const reference of references) {
    const targets = reference.target === name ? records : database.getRecords(reference.target);
    for (const record of records.values()) {
      const targetId = getReferencedId(record, reference);
      if (targetId === undefined || targets.has(targetId)) continue;

      if (reference.onDelete === "clear") {
        records.set(record.id, { ...record, [reference.field]: undefined });
      } else {
        records.delete(record.id);
        skippedIds.push(record.id);
      }
    }
  }
  return { records, skippedIds };
};

import type { ChangeSet, Journal } from "../journal";
import { getGenerationPrefix, getSingletonKey } from "../storageKeys";
import { migrateStoredText } from "./migrateValue";
import { SCHEMA_VERSION } from "./migrations";

/** The changes that bring `generation` to `SCHEMA_VERSION` in place; none if it has no keys. */
export const planStoreMigration = (
  journal: Journal,
  generation: number,
  sourceVersion: number,
): ChangeSet => {
  const changes: ChangeSet = new Map();
  const keys = journal.listKeys(getGenerationPrefix(generation));
  if (keys.length === 0) return changes;

  for (const key of keys) {
    const text = journal.getString(key) ?? "";
    const migratedText = migrateStoredText(key, text, sourceVersion);
    if (migratedText !== text) changes.set(key, migratedText);
  }
  return changes.set(getSingletonKey(generation, "schemaVersion"), String(SCHEMA_VERSION));
};

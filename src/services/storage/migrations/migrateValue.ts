import { parseStoredValue, type StoredObject, storedObjectSchema } from "../readStoredValue";
import { getKeySection } from "../storageKeys";
import {
  FIRST_SCHEMA_VERSION,
  type MigratedSection,
  type Migration,
  MIGRATIONS,
} from "./migrations";

const listMigrations = (sourceVersion: number): Migration[] =>
  MIGRATIONS.slice(sourceVersion - FIRST_SCHEMA_VERSION);

const listConverters = (
  section: string,
  sourceVersion: number,
): ((value: StoredObject) => StoredObject)[] =>
  listMigrations(sourceVersion).flatMap(
    ({ converters }) => converters[section as MigratedSection] ?? [],
  );

/** The collections that data of `sourceVersion` does not have. */
export const listAddedCollections = (sourceVersion: number): string[] =>
  listMigrations(sourceVersion).flatMap(({ addedCollections }) => addedCollections);

/** A `value` that a converter cannot process is returned unchanged, for its schema to refuse. */
export const migrateValue = (section: string, value: unknown, sourceVersion: number): unknown => {
  try {
    return listConverters(section, sourceVersion).reduce(
      (currentValue, convertValue) => convertValue(storedObjectSchema.parse(currentValue)),
      value,
    );
  } catch {
    return value;
  }
};

/** `migrateValue` for the stored text of `key`. Unreadable text is returned unchanged. */
export const migrateStoredText = (key: string, text: string, sourceVersion: number): string => {
  const section = getKeySection(key);
  if (listConverters(section, sourceVersion).length === 0) return text;

  const value = parseStoredValue(text, storedObjectSchema);
  return value ? JSON.stringify(migrateValue(section, value, sourceVersion)) : text;
};

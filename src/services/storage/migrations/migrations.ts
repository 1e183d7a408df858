import type { CollectionName } from "../collections";
import type { StoredObject } from "../readStoredValue";
import { padThreeDecimalQuantities } from "./padThreeDecimalQuantities";

export type MigratedSection = CollectionName | "preferences" | "solverDraft";

export type Migration = {
  /** Data of an earlier version lacks these, and opens with them empty. */
  addedCollections: CollectionName[];
  /**
   * Pure functions from a value of the previous version, which may be invalid, to one of the next.
   * Each must return a converted value unchanged, because a store that has lost its version key is
   * migrated again. A new optional field needs no converter.
   */
  converters: Partial<Record<MigratedSection, (value: StoredObject) => StoredObject>>;
};

const VERSION_2_MIGRATION: Migration = {
  addedCollections: ["barrels", "cleanings", "velocityStrings", "scoredStrings", "stages"],
  converters: {
    fieldEntries: padThreeDecimalQuantities,
    loadTests: padThreeDecimalQuantities,
    preferences: padThreeDecimalQuantities,
    shootingSessions: padThreeDecimalQuantities,
    solverDraft: padThreeDecimalQuantities,
    venues: padThreeDecimalQuantities,
    zeros: padThreeDecimalQuantities,
  },
};

/** The entry at index N leads from version N + 1 to version N + 2. Released entries never change. */
export const MIGRATIONS: readonly Migration[] = [VERSION_2_MIGRATION];

export const FIRST_SCHEMA_VERSION = 1;
export const SCHEMA_VERSION = FIRST_SCHEMA_VERSION + MIGRATIONS.length;

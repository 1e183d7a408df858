import type { CollectionName } from "./collections";

export const SCHEMA_VERSION = 1;

/** Holds the number of the generation in use. Changing it replaces all data in one write. */
export const GENERATION_KEY = "generation";
export const INITIAL_GENERATION = 1;

/** Counts the changes to records and preferences, for comparison with the snapshot. */
export const REVISION_KEY = "revision";

type SingletonName = "schemaVersion" | "preferences" | "solverDraft";

export const getGenerationPrefix = (generation: number): string => `${generation}/`;

export const getSingletonKey = (generation: number, name: SingletonName): string =>
  getGenerationPrefix(generation) + name;

export const getCollectionPrefix = (generation: number, collection: CollectionName): string =>
  `${getGenerationPrefix(generation)}${collection}/`;

export const getRecordKey = (generation: number, collection: CollectionName, id: string): string =>
  getCollectionPrefix(generation, collection) + id;

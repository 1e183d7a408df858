import type { CollectionName } from "./collections";

/** Holds the number of the generation in use. Changing it replaces all data at once. */
export const GENERATION_KEY = "generation";
export const INITIAL_GENERATION = 1;

/** Counts the transactions, for comparison with the snapshot. */
export const REVISION_KEY = "revision";

/** docs/data.md describes each key. */
type SingletonName = "schemaVersion" | "preferences" | "solverDraft" | "recordCount" | "isObsolete";

export const getGenerationPrefix = (generation: number): string => `${generation}/`;

export const getSingletonKey = (generation: number, name: SingletonName): string =>
  getGenerationPrefix(generation) + name;

export const getCollectionPrefix = (generation: number, collection: CollectionName): string =>
  `${getGenerationPrefix(generation)}${collection}/`;

export const getRecordKey = (generation: number, collection: CollectionName, id: string): string =>
  getCollectionPrefix(generation, collection) + id;

/** The key that marks the record of `recordKey` as deleted by the user. */
export const getTombstoneKey = (recordKey: string): string => recordKey.replace("/", "/deleted/");

/** Followed by the name of a photo that was not saved yet, or that a transaction dropped. */
export const getUnusedPhotoPrefix = (generation: number): string =>
  `${getGenerationPrefix(generation)}unusedPhotos/`;

/** `undefined` for a key outside the generations. */
export const getKeyGeneration = (key: string): number | undefined =>
  /^\d+\//.test(key) ? parseInt(key, 10) : undefined;

/** The collection or singleton of `key`. */
export const getKeySection = (key: string): string => key.split("/")[1];

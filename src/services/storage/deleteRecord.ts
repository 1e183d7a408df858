import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  getReferencedId,
  listPhotoNames,
  mapCollections,
  type Reference,
  type StoredRecord,
} from "./collections";
import type { Database, RecordChange } from "./database";
import { deleteUnreferencedPhotos, getReportDirectoryUri } from "./recordFiles";

/** The ids that one deletion removes from each collection. */
export type DeletionScope = Record<CollectionName, Set<string>>;

type ReferencingRecord = { record: StoredRecord; references: Reference[] };

/** The records of `collection` that reference `scope`. An unaffected collection is not loaded. */
const findReferencingRecords = (
  database: Database,
  collection: CollectionName,
  scope: DeletionScope,
  onDelete: Reference["onDelete"],
): ReferencingRecord[] => {
  const candidates = COLLECTIONS[collection].references.filter(
    (reference) => reference.onDelete === onDelete && scope[reference.target].size > 0,
  );
  if (candidates.length === 0) return [];

  return [...database.getRecords(collection).values()].flatMap((record) => {
    const references = candidates.filter((reference) => {
      const targetId = getReferencedId(record, reference);
      return targetId !== undefined && scope[reference.target].has(targetId);
    });
    return references.length > 0 ? [{ record, references }] : [];
  });
};

/** The record and everything that is deleted with it. */
export const findDeletionScope = (
  database: Database,
  collection: CollectionName,
  id: string,
): DeletionScope => {
  const scope = mapCollections(() => new Set<string>());
  scope[collection].add(id);

  for (const name of COLLECTION_NAMES) {
    for (const { record } of findReferencingRecords(database, name, scope, "cascade")) {
      scope[name].add(record.id);
    }
  }
  return scope;
};

const listClearedReferences = (database: Database, scope: DeletionScope): RecordChange[] =>
  COLLECTION_NAMES.flatMap((collection) =>
    findReferencingRecords(database, collection, scope, "clear").map(({ record, references }) => ({
      collection,
      id: record.id,
      record: {
        ...record,
        ...Object.fromEntries(references.map(({ field }) => [field, undefined])),
      },
    })),
  );

/**
 * Deletes a record with its dependants and their files. References are cleared first and children
 * are deleted before parents, so an interruption after any write leaves no dangling reference.
 */
export const deleteRecord = (database: Database, collection: CollectionName, id: string): void => {
  const scope = findDeletionScope(database, collection, id);
  const deletions = COLLECTION_NAMES.flatMap((name) =>
    [...scope[name]].map((deletedId) => ({ collection: name, id: deletedId })),
  ).reverse();
  const photoNames = deletions.flatMap((deletion) =>
    listPhotoNames(database.getRecords(deletion.collection).get(deletion.id)),
  );

  const { lastZeroId } = database.store.getState().preferences;
  if (lastZeroId !== undefined && scope.zeros.has(lastZeroId)) {
    database.updatePreferences({ lastZeroId: undefined });
  }
  database.writeChanges([...listClearedReferences(database, scope), ...deletions]);

  deleteUnreferencedPhotos(database, photoNames);
  for (const testId of scope.loadTests) {
    database.services.fileSystem.deleteDirectory(getReportDirectoryUri(database, testId));
  }
};

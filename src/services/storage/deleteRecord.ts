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
import { type Database, defineTransaction } from "./database";
import { getSelectedZero, selectReplacementLoad } from "./loadSelection";
import { retainChargeLimits } from "./operations/retainChargeLimits";
import { releasePhotos, releaseReports } from "./recordFiles";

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

/** The records of `collection` without their references to `scope`, by id. */
const clearReferences = (
  database: Database,
  collection: CollectionName,
  scope: DeletionScope,
): Map<string, StoredRecord> =>
  new Map(
    findReferencingRecords(database, collection, scope, "clear").map(({ record, references }) => [
      record.id,
      { ...record, ...Object.fromEntries(references.map(({ field }) => [field, undefined])) },
    ]),
  );

/** Deletes a record with its dependants and their files, and clears the references to them. */
export const deleteRecord = defineTransaction(
  (database, collection: CollectionName, id: string): void => {
    const scope = findDeletionScope(database, collection, id);
    retainChargeLimits(database, scope);

    // A collection that is first read after a deletion would hide its references to the deleted ids.
    const clearedRecords = mapCollections((name) => clearReferences(database, name, scope));
    const photoNames = COLLECTION_NAMES.flatMap((name) =>
      [...scope[name]].flatMap((deletedId) =>
        listPhotoNames(database.getRecords(name).get(deletedId)),
      ),
    );

    const selectedZero = getSelectedZero(database);
    const selectedLoad = selectedZero && database.getRecords("loads").get(selectedZero.loadId);

    for (const name of COLLECTION_NAMES) {
      database.writeRecords(name, clearedRecords[name]);
      database.writeRecords(
        name,
        new Map([...scope[name]].map((deletedId) => [deletedId, undefined])),
      );
    }
    if (selectedLoad && scope.loads.has(selectedLoad.id)) {
      selectReplacementLoad(database, selectedLoad.rifleId);
    }
    releasePhotos(database, photoNames);
    releaseReports(
      database,
      COLLECTION_NAMES.flatMap((name) => [...scope[name]]),
    );
  },
);

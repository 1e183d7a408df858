import {
  type CollectionName,
  COLLECTIONS,
  getReferencedId,
  listPhotoNames,
  type RecordTypes,
  type StoredRecord,
} from "./collections";
import type { Database } from "./database";
import { releasePhotos, retainPhotos } from "./recordFiles";

const assertReferencesExist = (
  database: Database,
  collection: CollectionName,
  record: StoredRecord,
): void => {
  for (const reference of COLLECTIONS[collection].references) {
    const targetId = getReferencedId(record, reference);
    if (targetId !== undefined && !database.getRecords(reference.target).has(targetId)) {
      throw new Error(
        `${collection}/${record.id}: ${reference.field} ${targetId} is not in ${reference.target}`,
      );
    }
  }
};

/** Validates all of `records`, adds or replaces them, and deletes photos that they dropped. */
export const saveRecords = <Name extends CollectionName>(
  database: Database,
  collection: Name,
  records: readonly RecordTypes[Name][],
): void => {
  const validRecords = records.map((record) => COLLECTIONS[collection].schema.parse(record));
  validRecords.forEach((record) => assertReferencesExist(database, collection, record));

  const previousRecords = database.getRecords(collection);
  const droppedPhotoNames = validRecords.flatMap((record) =>
    listPhotoNames(previousRecords.get(record.id)).filter(
      (name) => !listPhotoNames(record).includes(name),
    ),
  );

  database.runTransaction(() => {
    database.writeRecords(collection, new Map(validRecords.map((record) => [record.id, record])));
    retainPhotos(database, validRecords.flatMap(listPhotoNames));
    releasePhotos(database, droppedPhotoNames);
  });
};

export const saveRecord = <Name extends CollectionName>(
  database: Database,
  collection: Name,
  record: RecordTypes[Name],
): void => saveRecords(database, collection, [record]);

import { array, assert, constantFrom, nat, property, record } from "fast-check";

import { addSampleData } from "../../../dev/sample-data/addSampleData";
import { createTestDatabase } from "../../../test/factories/database";
import { addFieldEntry, createSession } from "../../../test/factories/log";
import { addProfile } from "../../../test/factories/profile";
import { COLLECTION_NAMES, COLLECTIONS, listPhotoNames } from "./collections";
import { Database } from "./database";
import { deleteRecord } from "./deleteRecord";
import { saveShootingSession } from "./operations/logOperations";
import { duplicateRifle } from "./operations/rifleOperations";
import { getPhotoUri } from "./recordFiles";

const createDeletion = (collection) => (database, pickRecord) => {
  const deletedRecord = pickRecord(collection);
  if (deletedRecord) deleteRecord(database, collection, deletedRecord.id);
};

const saveSession = (database, id, load, venue) =>
  saveShootingSession(database, id, {
    ...createSession({ rifleId: load?.rifleId, loadId: load?.id }),
    venue,
  });

/** `pickRecord(collection)` returns an arbitrary stored record, and `newId` is unused so far. */
const OPERATIONS = {
  addProfile: (database, pickRecord, newId) =>
    addProfile(database, { rifleId: newId, loadId: newId }),
  duplicateRifle: (database, pickRecord) =>
    pickRecord("rifles") && duplicateRifle(database, pickRecord("rifles")),
  addSessionAtNewVenue: (database, pickRecord, newId) =>
    saveSession(database, newId, pickRecord("loads"), { isNew: true, name: newId }),
  editSession: (database, pickRecord, newId) =>
    saveSession(database, pickRecord("shootingSessions")?.id ?? newId, pickRecord("loads"), {
      id: pickRecord("venues")?.id,
    }),
  addFieldEntry: (database, pickRecord, newId) =>
    addFieldEntry(database, { id: newId, rifleId: pickRecord("rifles")?.id }),
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [`delete ${name}`, createDeletion(name)])),
};

/** Reads the raw values, because `Database` hides a dangling reference when it reads a collection. */
const listDanglingReferences = (database) => {
  const { keyValueStore, fileSystem } = database.services;

  return keyValueStore.getAllKeys().flatMap((key) => {
    const value = JSON.parse(keyValueStore.getString(key));
    const references =
      key === "1/preferences"
        ? [{ field: "lastZeroId", target: "zeros" }]
        : COLLECTIONS[key.split("/")[1]]?.references;
    if (!references) return [];

    const missingKeys = references
      .filter(({ field }) => value[field] !== undefined)
      .map(({ field, target }) => `1/${target}/${value[field]}`)
      .filter((targetKey) => keyValueStore.getString(targetKey) === undefined);
    const missingPhotos = listPhotoNames(value).filter(
      (photoName) => fileSystem.getByteCount(getPhotoUri(database, photoName)) === undefined,
    );
    return [...missingKeys, ...missingPhotos].map((target) => `${key} -> ${target}`);
  });
};

/** Storage after a write is exactly what a process that is killed at that point leaves behind. */
const observeWrites = (keyValueStore, onWrite) => {
  for (const method of ["set", "remove"]) {
    const write = keyValueStore[method];
    keyValueStore[method] = (...parameters) => {
      write(...parameters);
      onWrite();
    };
  }
};

const expectCleanReopening = (services) => {
  const database = new Database(services);
  expect(listDanglingReferences(database)).toEqual([]);
  expect(COLLECTION_NAMES.flatMap((name) => database.getCollection(name).skippedKeys)).toEqual([]);
};

const stepArbitrary = record({
  operationName: constantFrom(...Object.keys(OPERATIONS)),
  recordIndex: nat(50),
});

it("reopens without a dangling reference after any write of any operation", () => {
  assert(
    property(array(stepArbitrary, { minLength: 5, maxLength: 15 }), (steps) => {
      const database = createTestDatabase();
      addSampleData(database, "sample");
      observeWrites(database.services.keyValueStore, () => expectCleanReopening(database.services));

      steps.forEach(({ operationName, recordIndex }, stepIndex) => {
        const pickRecord = (collection) => {
          const records = [...database.getRecords(collection).values()];
          return records[recordIndex % records.length];
        };
        OPERATIONS[operationName](database, pickRecord, `step-${stepIndex}`);
      });
    }),
    { numRuns: 20 },
  );
});

import { addLogRecords } from "../../../../dev/sample-data/sampleLog";
import {
  createPopulatedDatabase,
  dumpStorage,
  readUserData,
  runAppLifeCycle,
} from "../../../../test/factories/backup";
import { failWritesAfter } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { Database } from "../database";
import { deleteRecord } from "../deleteRecord";
import { findRestorableSnapshot, repairStore } from "./repairStore";
import { getPartUri } from "./snapshotFiles";
import { updateSnapshot } from "./updateSnapshot";

/** Writes a snapshot, replaces the content of the store with `values` and opens it again. */
const rollBackStore = async (database, values = {}) => {
  const { keyValueStore } = database.services;
  await updateSnapshot(database);
  keyValueStore.clearAll();
  for (const [key, value] of Object.entries(values)) keyValueStore.set(key, value);
  return new Database(database.services);
};

it("offers nothing when the store is ahead of the snapshot", async () => {
  const database = createPopulatedDatabase(addProfile);
  await updateSnapshot(database);

  deleteRecord(database, "rifles", "rifle-1");

  expect(findRestorableSnapshot(new Database(database.services))).toBeUndefined();
});

it("restores an emptied store from several parts", async () => {
  const database = createPopulatedDatabase();
  addLogRecords(database, { venueCount: 10, sessionCount: 100, fieldEntryCount: 400 });
  const expectedData = readUserData(database.services);

  repairStore(await rollBackStore(database));

  expect(readUserData(database.services)).toEqual(expectedData);
});

it("removes a record that the rollback brought back", async () => {
  const database = createPopulatedDatabase();
  const expectedData = readUserData(database.services);
  addProfile(database);
  const earlierValues = dumpStorage(database.services).values;
  deleteRecord(database, "rifles", "rifle-1");

  repairStore(await rollBackStore(database, earlierValues));

  expect(readUserData(database.services)).toEqual(expectedData);
});

it("takes back an edit that the rollback lost", async () => {
  const database = createPopulatedDatabase(addProfile);
  const earlierValues = dumpStorage(database.services).values;
  addProfile(database, { load: { bc: "0.300" } });
  const expectedData = readUserData(database.services);

  repairStore(await rollBackStore(database, earlierValues));

  expect(readUserData(database.services)).toEqual(expectedData);
});

it.each([0, 1, 3, 7])("is whole after a restore that was killed at write %i", async (count) => {
  const source = createPopulatedDatabase(addProfile);
  const expectedData = readUserData(source.services);
  const database = await rollBackStore(source);
  const { restoreWrites } = failWritesAfter(database.services.keyValueStore, count);
  repairStore(database);
  restoreWrites();

  await runAppLifeCycle(database.services);

  expect(readUserData(database.services)).toEqual(expectedData);
});

it("does not offer a snapshot whose only part is damaged", async () => {
  const database = await rollBackStore(createPopulatedDatabase(addProfile));
  const { fileSystem } = database.services;

  fileSystem.appendText(getPartUri(fileSystem, findRestorableSnapshot(database).id, 0), "?");

  expect(findRestorableSnapshot(database)).toBeUndefined();
});

import { addLogRecords } from "../../../../dev/sample-data/sampleLog";
import {
  createPopulatedDatabase,
  dumpStorage,
  readUserData,
} from "../../../../test/factories/backup";
import { failWritesAfter } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { Database } from "../database";
import { deleteRecord } from "../deleteRecord";
import { findRestorableSnapshot, restoreSnapshot } from "./restoreSnapshot";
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

const restoreLatest = (database) => restoreSnapshot(database, findRestorableSnapshot(database));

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

  await restoreLatest(await rollBackStore(database));

  expect(readUserData(database.services)).toEqual(expectedData);
});

it("removes a record that the rollback brought back", async () => {
  const database = createPopulatedDatabase();
  const expectedData = readUserData(database.services);
  addProfile(database);
  const earlierValues = dumpStorage(database.services).values;
  deleteRecord(database, "rifles", "rifle-1");

  await restoreLatest(await rollBackStore(database, earlierValues));

  expect(readUserData(database.services)).toEqual(expectedData);
});

it("restores a store that lost only its generation key", async () => {
  const database = createPopulatedDatabase((emptyDatabase) => emptyDatabase.switchGeneration(3));
  addProfile(database);
  const { values } = dumpStorage(database.services);

  await restoreLatest(await rollBackStore(database, { ...values, generation: "?" }));

  expect(dumpStorage(database.services).values).toEqual(values);
});

it.each([0, 1, 3, 6, 7])("offers again after a restore killed at write %i", async (count) => {
  const database = await rollBackStore(createPopulatedDatabase(addProfile));
  failWritesAfter(database.services.keyValueStore, count);

  await expect(restoreLatest(database)).rejects.toThrow("Simulated write failure");

  expect(findRestorableSnapshot(new Database(database.services))).toBeDefined();
});

it("writes nothing from a damaged snapshot", async () => {
  const database = await rollBackStore(createPopulatedDatabase(addProfile));
  const { fileSystem, keyValueStore } = database.services;
  fileSystem.appendText(getPartUri(fileSystem, findRestorableSnapshot(database).id, 0), "?");

  await expect(restoreLatest(database)).rejects.toThrow(SyntaxError);

  expect(keyValueStore.getAllKeys()).toEqual([]);
});

import { createPopulatedDatabase, dumpStorage } from "../../../../test/factories/backup";
import { failWritesAfter } from "../../../../test/factories/database";
import { Database } from "../database";
import { getPhotoUri, listPhotoFileNames, storePhoto } from "../recordFiles";
import { findLatestSnapshot, getSnapshotsUri } from "./snapshotFiles";
import { updateSnapshot } from "./updateSnapshot";

/** The sample data with a snapshot, and one later change. */
const createChangedDatabase = async () => {
  const database = createPopulatedDatabase();
  await updateSnapshot(database);
  database.updatePreferences({ theme: "night" });
  const { fileSystem } = database.services;
  return { database, fileSystem, previousSnapshot: findLatestSnapshot(fileSystem) };
};

it("replaces the previous snapshot", async () => {
  const { database, fileSystem, previousSnapshot } = await createChangedDatabase();

  await updateSnapshot(database);

  expect(findLatestSnapshot(fileSystem).revision).toBe(previousSnapshot.revision + 1);
  expect(fileSystem.listEntryNames(getSnapshotsUri(fileSystem))).toHaveLength(1);
});

it("writes nothing without a change", async () => {
  const database = createPopulatedDatabase();
  await updateSnapshot(database);
  const expectedStorage = dumpStorage(database.services);

  await updateSnapshot(new Database(database.services));

  expect(dumpStorage(database.services)).toEqual(expectedStorage);
});

it("parses no collection", async () => {
  const database = new Database(createPopulatedDatabase().services);

  await updateSnapshot(database);

  expect(database.store.getState().collections.size).toBe(0);
});

it.each([0, 1, 2, 3])("keeps the previous snapshot if killed after %i writes", async (count) => {
  const { database, fileSystem, previousSnapshot } = await createChangedDatabase();
  failWritesAfter(database.services.fileStore, count);

  await expect(updateSnapshot(database)).rejects.toThrow("Simulated write failure");

  expect(findLatestSnapshot(fileSystem)).toEqual(previousSnapshot);
});

it("discards a snapshot during which the store changed", async () => {
  const { database, fileSystem, previousSnapshot } = await createChangedDatabase();

  const update = updateSnapshot(database);
  database.updatePreferences({ theme: "daylight" });
  await update;

  expect(fileSystem.listEntryNames(getSnapshotsUri(fileSystem))).toEqual([previousSnapshot.id]);
});

it("changes no file while the store is behind the snapshot", async () => {
  const { services } = (await createChangedDatabase()).database;
  const expectedFiles = dumpStorage(services).files;
  services.keyValueStore.clearAll();

  await updateSnapshot(new Database(services));

  expect(dumpStorage(services).files).toEqual(expectedFiles);
});

it("deletes a photo that a form left in an earlier run", async () => {
  const database = createPopulatedDatabase();
  const expectedNames = listPhotoFileNames(database);
  const { temporaryUris } = await database.services.camera.takePhoto();
  await storePhoto(database, temporaryUris[0]);

  await updateSnapshot(new Database(database.services));

  expect(listPhotoFileNames(database)).toEqual(expectedNames);
});

it("keeps the photo of a form that is still open", async () => {
  const database = createPopulatedDatabase();
  const { temporaryUris } = await database.services.camera.takePhoto();
  const photoName = await storePhoto(database, temporaryUris[0]);

  await updateSnapshot(database);

  expect(listPhotoFileNames(database)).toContain(photoName);
});

it("keeps the photo of an unreadable record", async () => {
  const database = createPopulatedDatabase();
  database.services.keyValueStore.set("1/shootingSessions/a", '{"photoNames":["kept.jpg"],');
  database.services.fileSystem.writeBase64(getPhotoUri(database, "kept.jpg"), "AAAA");

  await updateSnapshot(database);

  expect(listPhotoFileNames(database)).toContain("kept.jpg");
});

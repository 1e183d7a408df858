import {
  createMutation,
  createPopulatedDatabase,
  dumpStorage,
  exportText,
  ignoreProgress,
  importContent,
  readUserData,
  writePickedFile,
} from "../../../test/factories/backup";
import { observeWrites } from "../../../test/factories/database";
import { addProfile } from "../../../test/factories/profile";
import { Database, getPhotoUri } from "../storage";
import { commitImport } from "./commitImport";
import { stageImport } from "./stageImport";

const createDestination = () =>
  createPopulatedDatabase((database) => {
    addProfile(database);
    database.services.fileSystem.writeBase64(getPhotoUri(database, "old.jpg"), "AAAA");
  });

it("leaves the old data or the new data, whole, after every write", async () => {
  const source = createPopulatedDatabase();
  const database = createDestination();
  const oldData = readUserData(database.services);
  const distinctStates = new Set();
  observeWrites(database.services, () =>
    distinctStates.add(JSON.stringify(readUserData(database.services))),
  );

  await importContent(database, await exportText(source));

  expect([...distinctStates].map((json) => JSON.parse(json))).toEqual([
    oldData,
    readUserData(source.services),
  ]);
});

it("deletes the keys and files of the old data", async () => {
  const database = createDestination();

  await importContent(database, await exportText(createPopulatedDatabase()));

  expect(JSON.stringify(dumpStorage(database.services))).not.toMatch(/"1\/|old\.jpg/);
});

it("does not merge in the remains of an interrupted import", async () => {
  const { services } = createDestination();
  services.keyValueStore.set(
    "2/rifles/rifle-1",
    services.keyValueStore.getString("1/rifles/rifle-1"),
  );
  services.fileSystem.writeBase64("file:///documents/generations/2/photos/stale.jpg", "AAAA");
  const source = createPopulatedDatabase();

  await importContent(new Database(services), await exportText(source));

  expect(readUserData(services)).toEqual(readUserData(source.services));
});

it("changes nothing when it is cancelled", async () => {
  const database = createDestination();
  const uri = writePickedFile(
    database.services.fileSystem,
    await exportText(createPopulatedDatabase()),
  );
  const expectedStorage = dumpStorage(database.services);
  const stagedImport = await stageImport(database, uri, ignoreProgress);

  await expect(
    commitImport(database, stagedImport, () => Promise.reject(new Error("Cancelled"))),
  ).rejects.toThrow("Cancelled");

  expect(dumpStorage(database.services)).toEqual(expectedStorage);
});

it.each([true, false])("keeps isAppLockEnabled at %s", async (isAppLockEnabled) => {
  const database = createDestination();
  database.updatePreferences({ isAppLockEnabled });
  const invertLock = createMutation(({ preferences }) => {
    preferences.isAppLockEnabled = !isAppLockEnabled;
  });

  await importContent(database, invertLock(await exportText(database)));

  expect(database.store.getState().preferences.isAppLockEnabled).toBe(isAppLockEnabled);
});

it("takes the time of the backup as the last export", async () => {
  const database = createDestination();
  const setTime = createMutation((backup) => (backup.exportedAt = "2026-05-01T10:00:00.000Z"));

  await importContent(database, setTime(await exportText(database)));

  expect(database.store.getState().preferences.lastExportAt).toBe("2026-05-01T10:00:00.000Z");
});

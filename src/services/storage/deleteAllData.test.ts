import { createPopulatedDatabase, dumpStorage, exportText } from "../../../test/factories/backup";
import { Database } from "./database";
import { deleteAllData } from "./deleteAllData";
import { getReportDirectoryUri } from "./recordFiles";
import { updateSnapshot } from "./snapshot/updateSnapshot";

it("removes every record", () => {
  const database = createPopulatedDatabase();

  deleteAllData(database);

  expect(database.services.keyValueStore.getAllKeys().sort()).toEqual([
    "2/preferences",
    "2/schemaVersion",
    "generation",
    "revision",
  ]);
  expect(database.getRecords("rifles").size).toBe(0);
});

it("removes photos, reports, snapshots and temporary files, but no file of the system", async () => {
  const database = createPopulatedDatabase();
  const { fileSystem, fileStore } = database.services;
  await updateSnapshot(database);
  await exportText(database);
  for (const uri of [
    `${getReportDirectoryUri(database, "test-1")}/report.pdf`,
    "file:///cache/Print/output.pdf",
    "file:///cache/DocumentPicker/backup.json",
    "file:///cache/rn_image_picker_lib_temp_1.jpg",
    "file:///cache/font.ttf",
  ]) {
    fileSystem.appendText(uri, "content");
  }

  deleteAllData(database);

  expect(fileStore.getAllKeys()).toEqual(["file:///cache/font.ttf"]);
});

it("removes a snapshot that was in progress", async () => {
  const database = createPopulatedDatabase();

  const update = updateSnapshot(database);
  deleteAllData(database);
  await update;

  expect(dumpStorage(database.services).files).toEqual({});
});

it("resets the preferences except the app lock", () => {
  const database = createPopulatedDatabase();
  database.updatePreferences({ theme: "night", isAppLockEnabled: true });

  deleteAllData(database);

  expect(new Database(database.services).store.getState().preferences).toMatchObject({
    theme: "phosphor",
    isAppLockEnabled: true,
  });
});

it("overwrites the 16 KB page that MMKV keeps after clearAll", () => {
  const database = createPopulatedDatabase();
  const set = jest.spyOn(database.services.keyValueStore, "set");
  const lengthsBeforeClear = [];
  jest.spyOn(database.services.keyValueStore, "clearAll").mockImplementation(() => {
    lengthsBeforeClear.push(set.mock.lastCall[1].length);
  });

  deleteAllData(database);

  expect(lengthsBeforeClear[1]).toBeGreaterThanOrEqual(16_384);
});

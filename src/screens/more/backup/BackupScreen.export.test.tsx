import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { advanceFrame, pressButton } from "../../../../test/actions";
import { addSample, readText } from "../../../../test/factories/backup";
import { failWritesAfter } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { changeAppState } from "../../../../test/flows/appState";
import { renderBackup } from "../../../../test/flows/backup";
import { renderApp } from "../../../../test/renderApp";
import { getPhotoUri } from "../../../services/storage";
import { listPhotoFileNames } from "../../../services/storage/recordFiles";

const listCacheEntries = ({ fileSystem }) => fileSystem.listEntryNames(fileSystem.getCacheUri());

const addDamagedSample = (database) => {
  const { fileSystem, keyValueStore } = database.services;
  addSample(database);
  keyValueStore.set("1/fieldEntries/damaged", "{");
  fileSystem.deleteFile(getPhotoUri(database, listPhotoFileNames(database)[0]));
};

it("shows what is on the phone and that it was never exported", async () => {
  await renderBackup();

  expect(screen.getByLabelText("Rifles 1")).toBeVisible();
  expect(screen.getByLabelText("Last export Never")).toBeVisible();
});

it("shows the age of the last export", async () => {
  jest.setSystemTime(new Date(2026, 5, 10, 8));
  const lastExportAt = new Date(2026, 4, 1, 16, 5).toISOString();

  await renderBackup((database) => database.updatePreferences({ lastExportAt }));

  expect(screen.getByLabelText("Last export 40 days ago")).toBeVisible();
  expect(screen.getByText("1 May 2026, 16:05")).toBeVisible();
});

it("saves a dated JSON file and records the export", async () => {
  const { services, saveFile } = await renderBackup();
  jest.setSystemTime(new Date(2026, 4, 1, 16, 5));

  await pressButton("Export");

  const uri = "file:///cache/exports/boreline-backup-2026-05-01-160500.json";
  expect(saveFile).toHaveBeenCalledWith(uri);
  expect(JSON.parse(await readText(services.fileSystem, uri))).toMatchObject({
    schemaVersion: 2,
    rifles: [{ id: "rifle-1" }],
  });
  expect(screen.getByLabelText("Last export Today")).toBeVisible();
});

it("deletes the partial file on Cancel", async () => {
  const { services, saveFile } = await renderBackup(addSample);
  let resolveRead;
  jest
    .spyOn(services.fileSystem, "readBase64")
    .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  await pressButton("Export");
  expect(screen.getByRole("progressbar", { name: "Writing the backup" })).toBeVisible();

  await pressButton("Cancel");
  resolveRead("AAAA");
  await advanceFrame();

  expect(saveFile).not.toHaveBeenCalled();
  expect(listCacheEntries(services)).toEqual([]);
  expect(screen.getByLabelText("Last export Never")).toBeVisible();
  expect(screen.queryByText("Not exported")).toBeNull();
});

it("names a full disk and deletes the partial file", async () => {
  const { services } = await renderBackup();
  const { remove } = services.fileStore;
  failWritesAfter(services.fileStore, 2);
  services.fileStore.remove = remove;

  await pressButton("Export");

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(listCacheEntries(services)).toEqual([]);
});

it("refuses to start when the photos exceed the free space", async () => {
  const { services } = await renderBackup(addSample);
  jest.spyOn(services.fileSystem, "getAvailableByteCount").mockReturnValue(1000);

  await pressButton("Export");

  expect(screen.getByText(/too full\. Free at least \d+ KB/)).toBeVisible();
});

it("records no export when the file cannot be saved", async () => {
  const { saveFile } = await renderBackup();
  saveFile.mockRejectedValue(new Error("Simulated copy failure"));

  await pressButton("Export");

  expect(screen.getByText(/couldn't be saved there/)).toBeVisible();
  expect(screen.getByLabelText("Last export Never")).toBeVisible();
});

it.each([
  ["Export the rest", 1],
  ["Cancel", 0],
])("names what it must leave out, and obeys %s", async (answer, expectedSaveCount) => {
  const { saveFile } = await renderBackup(addDamagedSample);

  await pressButton("Export");
  expect(screen.getByText(/^1 record can't be read\. 1 photo is missing/)).toBeVisible();
  await pressButton(answer);

  expect(saveFile).toHaveBeenCalledTimes(expectedSaveCount);
});

it("records no export when no directory is picked", async () => {
  const { saveFile } = await renderBackup();
  saveFile.mockResolvedValue(false);

  await pressButton("Export");

  expect(screen.getByLabelText("Last export Never")).toBeVisible();
});

it("records no export for a shared file", async () => {
  const { shareFile } = await renderBackup();

  await pressButton("Share instead");

  expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.json$/), "application/json");
  expect(screen.getByLabelText("Last export Never")).toBeVisible();
});

describe("the badge of the More tab", () => {
  const returnAfterDays = async (dayCount) => {
    jest.setSystemTime(addDays(jest.now(), dayCount));
    await changeAppState("active");
  };

  it.each([
    [30, "More"],
    [31, "More, Export due"],
  ])("%i days after an unexported change, gives the tab the label %s", async (dayCount, name) => {
    await renderApp({ addRecords: addProfile });

    await returnAfterDays(dayCount);

    expect(screen.getByRole("tab", { name: /More/ })).toHaveProp("accessibilityLabel", name);
  });

  it("is absent while an export holds every change", async () => {
    await renderBackup();
    await pressButton("Export");
    await pressButton("Back");

    await returnAfterDays(100);

    expect(screen.getByRole("tab", { name: /More/ })).toHaveProp("accessibilityLabel", "More");
  });
});

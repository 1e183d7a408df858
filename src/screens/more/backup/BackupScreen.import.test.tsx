import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../test/actions";
import {
  createPopulatedDatabase,
  dumpStorage,
  exportText,
  readText,
  readUserData,
} from "../../../../test/factories/backup";
import { failWritesAfter } from "../../../../test/factories/database";
import { pickBackupFile, renderBackup } from "../../../../test/flows/backup";

const source = createPopulatedDatabase();
let sampleText;
beforeAll(async () => {
  sampleText = await exportText(source);
});

/** Makes the picked file a JSON string without an end, of which each chunk takes `delayMs`. */
const mockUnboundedFile = ({ fileSystem }, delayMs) => {
  const initialChunks = [Buffer.from('{"photos":[{"base64":"')];
  jest.spyOn(fileSystem, "openReader").mockReturnValueOnce({
    readBytes: (byteCount) => {
      jest.setSystemTime(Date.now() + delayMs);
      return initialChunks.pop() ?? Buffer.alloc(byteCount, "A");
    },
    close: () => undefined,
  });
};

it("shows what the file holds beside what it replaces", async () => {
  const { services } = await renderBackup();

  await pickBackupFile(services, sampleText);

  const rifleCount = source.getRecords("rifles").size;
  expect(screen.getByText("my-backup.json")).toBeVisible();
  expect(screen.getByLabelText(`Rifles, Now 1, Backup ${rifleCount}`)).toBeVisible();
  expect(screen.getByText("This replaces everything")).toBeVisible();
});

it("imports into an empty app and opens the Solver on the imported load", async () => {
  const { services } = await renderBackup(() => undefined);
  await pickBackupFile(services, sampleText);

  await pressButton("Import all");

  expect(screen.getByText("Backup imported.")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Selected load/ })).toBeVisible();
});

it("exports the old data first and then replaces it", async () => {
  const { services, saveFile } = await renderBackup();
  await pickBackupFile(services, sampleText);

  await pressButton("Export them first");
  await pressButton("Replace all");

  const exportedText = await readText(services.fileSystem, saveFile.mock.lastCall[0]);
  expect(JSON.parse(exportedText).rifles).toMatchObject([{ id: "rifle-1" }]);
  expect(readUserData(services)).toEqual(readUserData(source.services));
});

it.each(["Cancel", "Back"])("changes nothing when the review is left with %s", async (button) => {
  const { services } = await renderBackup();
  const expectedStorage = dumpStorage(services);
  await pickBackupFile(services, sampleText);

  await pressButton(button);

  expect(dumpStorage(services)).toEqual(expectedStorage);
});

it("shows no failure when the picker is cancelled", async () => {
  await renderBackup();

  await pressButton("Import");

  expect(screen.queryByText("Not imported")).toBeNull();
});

it("stops checking a file on Cancel", async () => {
  const { services } = await renderBackup();
  const expectedStorage = dumpStorage(services);
  mockUnboundedFile(services, 100);
  await pickBackupFile(services, sampleText);
  expect(screen.getByRole("progressbar", { name: "Checking the backup" })).toBeVisible();

  await pressButton("Cancel");

  expect(screen.queryByRole("progressbar")).toBeNull();
  expect(screen.queryByText("Not imported")).toBeNull();
  expect(dumpStorage(services)).toEqual(expectedStorage);
});

it("names the cause of a refusal", async () => {
  const { services } = await renderBackup();

  await pickBackupFile(services, sampleText.slice(0, -10));

  expect(screen.getByText(/is cut short/)).toBeVisible();
});

it("imports a good file after a refused one", async () => {
  const { services } = await renderBackup();
  await pickBackupFile(services, sampleText.slice(0, -10));

  await pickBackupFile(services, sampleText);
  await pressButton("Replace all");

  expect(readUserData(services)).toEqual(readUserData(source.services));
});

it("refuses a file above the size limit", async () => {
  const { services } = await renderBackup();
  jest.spyOn(services.fileSystem, "getByteCount").mockReturnValueOnce(16e9 + 1);

  await pickBackupFile(services, sampleText);

  expect(screen.getByText(/file is larger than 16 GB/)).toBeVisible();
});

it("refuses a value above the size limit without reading to its end", async () => {
  const { services } = await renderBackup();
  mockUnboundedFile(services, 0);

  await pickBackupFile(services, sampleText);

  expect(screen.getByText(/item in this file is larger than 32 MB/)).toBeVisible();
});

it("names the space that is missing", async () => {
  const { services } = await renderBackup();
  jest.spyOn(services.fileSystem, "getByteCount").mockReturnValueOnce(400e6);
  jest.spyOn(services.fileSystem, "getAvailableByteCount").mockReturnValue(100e6);

  await pickBackupFile(services, sampleText);

  expect(screen.getByText(/Free at least 200 MB/)).toBeVisible();
});

it("keeps the old data when the disk fills during the import", async () => {
  const { services } = await renderBackup();
  const expectedData = readUserData(services);
  await pickBackupFile(services, sampleText);
  failWritesAfter(services.keyValueStore, 5);

  await pressButton("Replace all");

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(readUserData(services)).toEqual(expectedData);
});

import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/actions";
import {
  createPopulatedDatabase,
  dumpStorage,
  exportText,
  readUserData,
} from "../../../test/factories/backup";
import { failWritesAfter } from "../../../test/factories/database";
import { addProfile } from "../../../test/factories/profile";
import { changeAppState } from "../../../test/flows/appState";
import { openBackup, pickBackupFile, renderBackup } from "../../../test/flows/backup";
import { renderApp, restartApp } from "../../../test/renderApp";

/** Starts the app on the sample data, backgrounds it, empties its store and starts it again. */
const renderAfterDataLoss = async () => {
  const { services } = await renderApp({ services: createPopulatedDatabase().services });
  const lostData = readUserData(services);
  await changeAppState("background");
  services.keyValueStore.clearAll();
  await restartApp(services);
  return { services, lostData };
};

describe("restore offer", () => {
  it("restores the records and their photos", async () => {
    const { services, lostData } = await renderAfterDataLoss();

    await pressButton("Restore");

    expect(screen.getByRole("button", { name: /^Selected load/ })).toBeVisible();
    expect(readUserData(services)).toEqual(lostData);
  });

  it("changes no file and stays until it is answered", async () => {
    const { services } = await renderAfterDataLoss();
    const expectedStorage = dumpStorage(services);

    await changeAppState("background");
    await restartApp(services);

    expect(screen.getByText("Restore your records?")).toBeVisible();
    expect(dumpStorage(services)).toEqual(expectedStorage);
  });

  it("is not repeated after it is declined", async () => {
    const { services } = await renderAfterDataLoss();

    await pressButton("Don't restore");
    await pressButton("Discard");
    await restartApp(services);

    expect(screen.getByText("Add a rifle to start")).toBeVisible();
  });

  it("can be retried after a failure", async () => {
    const { services, lostData } = await renderAfterDataLoss();
    const { restoreWrites } = failWritesAfter(services.keyValueStore, 3);
    await pressButton("Restore");
    expect(screen.getByText(/couldn't be restored/)).toBeVisible();

    restoreWrites();
    await pressButton("Restore");

    expect(readUserData(services)).toEqual(lostData);
  });

  it("covers imported data before the app has gone to the background", async () => {
    const source = createPopulatedDatabase();
    const { services } = await renderBackup();
    await pickBackupFile(services, await exportText(source));
    await pressButton("Replace all");
    services.keyValueStore.clearAll();

    await restartApp(services);
    await pressButton("Restore");

    expect(readUserData(services)).toEqual(readUserData(source.services));
  });
});

describe("start-up", () => {
  it("deletes the remains of an interrupted import", async () => {
    const { services } = createPopulatedDatabase();
    const expectedStorage = dumpStorage(services);
    services.keyValueStore.set("2/rifles/rifle-1", "{}");
    services.fileSystem.writeBase64("file:///documents/generations/2/photos/a.jpg", "AAAA");
    services.fileSystem.appendText("file:///cache/DocumentPicker/backup.json", "{}");

    await renderApp({ services });

    expect(dumpStorage(services)).toEqual(expectedStorage);
  });

  it("reads no log record", async () => {
    const { services } = createPopulatedDatabase();
    const getString = jest.spyOn(services.keyValueStore, "getString");

    await renderApp({ services });

    expect(getString.mock.calls.join()).not.toMatch(/shootingSessions|fieldEntries/);
  });
});

describe("unreadable records", () => {
  const renderWithUnreadableRifle = () => {
    const { services } = createPopulatedDatabase(addProfile);
    services.keyValueStore.set("1/rifles/rifle-1", "{");
    return renderApp({ services });
  };

  it("reports a rifle with its load and zero", async () => {
    await renderWithUnreadableRifle();

    expect(screen.getByText(/^3 records can't be read and are hidden/)).toBeVisible();
  });

  it("deletes them on request", async () => {
    const { services } = await renderWithUnreadableRifle();
    await openBackup();

    await pressButton("Delete unreadable records");
    await pressButton("Delete");

    expect(services.keyValueStore.getAllKeys().join()).not.toMatch(/rifles|loads|zeros/);
    expect(screen.getByLabelText("Rifles 0")).toBeVisible();
  });
});

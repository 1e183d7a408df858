import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../test/actions";
import {
  createPopulatedDatabase,
  dumpStorage,
  exportText,
  readUserData,
} from "../../../test/factories/backup";
import { failWritesAfter } from "../../../test/factories/database";
import { addLoadTest, createChargesAtHeights } from "../../../test/factories/loadTest";
import { addSession } from "../../../test/factories/log";
import { addProfile } from "../../../test/factories/profile";
import { changeAppState } from "../../../test/flows/appState";
import { openBackup, pickBackupFile, renderBackup } from "../../../test/flows/backup";
import { openLoadTest, renderLoadTestList } from "../../../test/flows/loadDevelopment";
import { renderApp, restartApp } from "../../../test/renderApp";
import { updateSnapshot } from "../../services/storage";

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

  it("opens the restored records on a full disk", async () => {
    const { services } = await renderAfterDataLoss();
    failWritesAfter(services.keyValueStore, 0);

    await pressButton("Restore");

    expect(screen.getByRole("button", { name: /^Selected load/ })).toBeVisible();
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
    services.keyValueStore.set("2/isObsolete", "true");
    services.keyValueStore.set("2/rifles/rifle-1", "{}");
    services.fileSystem.writeBase64("file:///documents/generations/2/photos/a.jpg", "AAAA");
    services.fileSystem.appendText("file:///cache/DocumentPicker/backup.json", "{}");

    await renderApp({ services });

    expect(dumpStorage(services)).toEqual(expectedStorage);
  });

  it("asks for an update and leaves a newer store untouched", async () => {
    const { services } = createPopulatedDatabase(addProfile);
    services.keyValueStore.set("1/schemaVersion", "99");
    const expectedStorage = dumpStorage(services);

    await renderApp({ services });
    await changeAppState("background");

    expect(screen.getByText("Update Boreline")).toBeVisible();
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

  it("restores a rifle from the snapshot and says so", async () => {
    const database = createPopulatedDatabase(addProfile);
    await updateSnapshot(database);
    database.services.keyValueStore.set("1/rifles/rifle-1", "{");

    await renderApp({ services: database.services });

    expect(screen.getByText(/^Rifles: 1.*came back from the safety copy/s)).toBeVisible();
    await pressButton("OK");
    expect(screen.getByRole("button", { name: /^Selected load/ })).toBeVisible();
  });

  it("restores a session when the log is first opened", async () => {
    const database = createPopulatedDatabase(addSession);
    await updateSnapshot(database);
    database.services.keyValueStore.set("1/shootingSessions/session-1", "{");
    await renderApp({ services: database.services });

    await openTab("Log");
    await pressButton("OK");

    expect(screen.getByRole("button", { name: /40 rounds/ })).toBeVisible();
  });

  it("gives no solution from an older zero", async () => {
    const database = createPopulatedDatabase(addProfile);
    addProfile(database, { zero: { distance: { text: "200", unit: "m" } } });
    const { lastZeroId } = database.store.getState().preferences;
    database.services.keyValueStore.set(`1/zeros/${lastZeroId}`, "{");

    await renderApp({ services: database.services });

    expect(screen.getByText("The zero can't be read")).toBeVisible();
  });

  it("suggests no node from the other charges of a test", async () => {
    await renderLoadTestList({
      addRecords: (database) => {
        addLoadTest(database, {
          status: "recorded",
          charges: createChargesAtHeights([0, 1, 2, 3]),
        });
        database.services.keyValueStore.set("1/chargeResults/test-1_0", "{");
      },
    });

    await openLoadTest();

    expect(screen.getByText(/41\.0\sgr can't be read, so no charge is suggested/)).toBeVisible();
  });

  it("deletes them on request", async () => {
    const { services } = await renderWithUnreadableRifle();
    await openBackup();

    await pressButton("Delete unreadable records");
    await pressButton("Delete");

    expect(services.keyValueStore.getAllKeys().join()).not.toMatch(/1\/(rifles|loads|zeros)/);
    expect(screen.getByLabelText("Rifles 0")).toBeVisible();
  });
});

import { screen } from "@testing-library/react-native";

import { createFakeBiometrics } from "../../dev/fakes/fakeBiometrics";
import { fillFields, getField, pressButton } from "../../test/actions";
import { listStoredRecords } from "../../test/factories/database";
import { changeAppState } from "../../test/flows/appState";
import { addThreeSessions, renderLog } from "../../test/flows/log";
import { restartApp } from "../../test/renderApp";
import { Database, listPhotoFileNames } from "../services/storage";

const openSessionForm = async (preferences = {}) => {
  const { services } = await renderLog({
    addRecords: (database) => {
      addThreeSessions(database);
      database.updatePreferences(preferences);
    },
  });
  await pressButton("Log a session");
  await fillFields({ "Rounds fired": "25" });
  return services;
};

/** The camera writes to the picker's file, but the picker's callback has ended with the app. */
const restartBehindCamera = async (services) => {
  await changeAppState("background");
  services.fileSystem.writeBase64("file:///cache/rn_image_picker_lib_temp_1.jpg", "AAAA");
  await restartApp(services);
};

it("reopens the form with its text, its earlier photo and the new photo", async () => {
  const services = await openSessionForm();
  await pressButton("Take photo");

  await restartBehindCamera(services);
  await pressButton("Save session");

  const photoNames = listPhotoFileNames(new Database(services));
  expect(photoNames).toHaveLength(2);
  expect(listStoredRecords(services, "shootingSessions").at(3)).toMatchObject({
    roundCount: 25,
    photoNames,
  });
  expect(screen.getByRole("tab", { name: "Log" })).toBeSelected();
});

it("asks before the recovered form is discarded, and then deletes its photo", async () => {
  const services = await openSessionForm();
  await restartBehindCamera(services);

  await pressButton("Back");
  await pressButton("Discard");

  expect(listPhotoFileNames(new Database(services))).toEqual([]);
});

it("keeps no draft after the app returns to the foreground", async () => {
  const services = await openSessionForm();
  await changeAppState("background");
  await changeAppState("active");

  await restartApp(services);

  expect(screen.getByRole("tab", { name: "Solver" })).toBeSelected();
});

it("hides the recovered form until the app is unlocked", async () => {
  const services = await openSessionForm({ isAppLockEnabled: true });
  services.biometrics = createFakeBiometrics("cancelled");

  await restartBehindCamera(services);
  expect(screen.queryByLabelText("Rounds fired")).toBeNull();

  services.biometrics = createFakeBiometrics();
  await pressButton("Unlock");
  expect(getField("Rounds fired")).toHaveDisplayValue("25");
});

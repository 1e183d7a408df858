import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { advanceTime, fillFields, getField, pressButton } from "../../../test/actions";
import { createPopulatedDatabase, exportText } from "../../../test/factories/backup";
import { listStoredRecords } from "../../../test/factories/database";
import { addProfile } from "../../../test/factories/profile";
import { createRifleFile } from "../../../test/factories/rifleFile";
import { SHOT_MARKER_LINES } from "../../../test/factories/shotMarkerFile";
import { sendText, SETTLE_DURATION_MS } from "../../../test/flows/incomingFiles";
import { renderRecording } from "../../../test/flows/loadDevelopment";
import { renderLog } from "../../../test/flows/log";
import { renderApp } from "../../../test/renderApp";

const SESSION_TEXT = "Date,Rounds\n2025-03-08,46";
const VELOCITY_TEXT = "Velocity (m/s)\n851\n848\n853";

const renderSessionForm = async () => {
  const view = await renderLog();
  await pressButton("Log a session");
  await fillFields({ "Rounds fired": "77" });
  return view;
};

it("previews the file that launches the app, and stores nothing", async () => {
  const services = createFakeServices();
  await sendText(services, SESSION_TEXT);

  await renderApp({ services });

  expect(await screen.findByRole("button", { name: "Import 1 session" })).toBeVisible();
  expect(listStoredRecords(services, "shootingSessions")).toEqual([]);
});

it("reads a file only after the app is unlocked", async () => {
  const services = createFakeServices();
  const authentication = await services.biometrics.authenticateOwner("");
  let resolveAuthentication;
  services.biometrics.authenticateOwner = () =>
    new Promise((resolve) => (resolveAuthentication = resolve));
  const copyFile = jest.spyOn(services.incomingFiles, "copyFile");
  await renderApp({
    services,
    addRecords: (database) => database.updatePreferences({ isAppLockEnabled: true }),
  });
  await sendText(services, SESSION_TEXT);
  expect(copyFile).not.toHaveBeenCalled();

  await act(async () => resolveAuthentication(authentication));

  expect(await screen.findByRole("button", { name: "Import 1 session" })).toBeVisible();
});

it("returns to an open form after the import", async () => {
  const { services } = await renderSessionForm();

  await sendText(services, SESSION_TEXT);
  await pressButton("Import 1 session");

  expect(getField("Rounds fired")).toHaveDisplayValue("77");
});

it("opens a backup only after the open form is saved", async () => {
  const backupText = await exportText(createPopulatedDatabase(addProfile));
  const { services } = await renderSessionForm();

  await sendText(services, backupText);
  expect(screen.getByText("The file opens when you have finished here.")).toBeVisible();
  await pressButton("Save session");
  await advanceTime(SETTLE_DURATION_MS);

  expect(screen.getByText(/Shared file/)).toBeVisible();
  expect(listStoredRecords(services, "shootingSessions")).toMatchObject([{ roundCount: 77 }]);
});

it("hands a chronograph file to the chosen test", async () => {
  const { services } = await renderRecording();

  await sendText(services, VELOCITY_TEXT);
  await pressButton(/^(Ladder|OCW) · /);

  expect(screen.getByRole("button", { name: "Import 3 velocities" })).toBeVisible();
});

it("hands a chronograph file to a new velocity string", async () => {
  const { services } = await renderApp({ addRecords: addProfile });

  await sendText(services, VELOCITY_TEXT);
  await pressButton(/^A new velocity string/);
  await pressButton("Save string");

  expect(listStoredRecords(services, "velocityStrings")).toMatchObject([
    { readings: ["851", "848", "853"].map((text) => ({ velocity: { text, unit: "m/s" } })) },
  ]);
});

it.each([
  ["a shared rifle", JSON.stringify(createRifleFile()), "Charge: 41.6 gr"],
  ["a ShotMarker export", SHOT_MARKER_LINES.join("\n"), /Right shooter/],
])("previews %s and deletes its copy", async (_title, text, expectedLabel) => {
  const { services } = await renderApp();

  await sendText(services, text);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  expect(services.fileSystem.listEntryNames("file:///cache/incoming")).toEqual([]);
});

it("refuses an unknown file and deletes its copy", async () => {
  const { services } = await renderApp();

  await sendText(services, "Name,Price\nSling,40");

  expect(screen.getByText("This file can't be opened")).toBeVisible();
  expect(services.fileSystem.listEntryNames("file:///cache/incoming")).toEqual([]);
});

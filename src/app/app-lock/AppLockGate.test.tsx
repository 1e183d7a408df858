import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { advanceTime, fillFields, getField, pressButton } from "../../../test/actions";
import { addProfile } from "../../../test/factories/profile";
import { changeAppState } from "../../../test/flows/appState";
import { openLoadEditor, openRifleDetail, renderSolver } from "../../../test/flows/solver";
import { renderApp, restartApp } from "../../../test/renderApp";

const simulateBackground = async (durationMs) => {
  await changeAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState("active");
};

/** The prompt at launch resolves to `launchResult`, and each later one to `cancelled`. */
const renderWithLock = async (launchResult = "authenticated") => {
  const services = createFakeServices();
  const authenticateOwner = jest
    .spyOn(services.biometrics, "authenticateOwner")
    .mockResolvedValue("cancelled")
    .mockResolvedValueOnce(launchResult);
  await renderApp({
    services,
    addRecords: (database) => {
      addProfile(database);
      database.updatePreferences({ isAppLockEnabled: true });
    },
  });
  return { services, authenticateOwner };
};

const queryLockTitle = () => screen.queryByText("Boreline is locked");
const querySolver = () => screen.queryByLabelText("Target distance");

it("does not lock by default", async () => {
  await renderSolver();

  await simulateBackground(60_000);

  expect(querySolver()).toBeVisible();
});

it("opens after a successful prompt at launch", async () => {
  const { authenticateOwner } = await renderWithLock();

  expect(authenticateOwner.mock.calls).toEqual([["Unlock Boreline"]]);
  expect(querySolver()).toBeVisible();
});

it("hides the content after a cancelled prompt at launch", async () => {
  await renderWithLock("cancelled");

  expect(queryLockTitle()).toBeVisible();
  expect(querySolver()).toBeNull();
});

it("stays locked with a message after a failed prompt", async () => {
  await renderWithLock("failed");

  expect(screen.getByText("The phone couldn't confirm it's you. Try again.")).toBeVisible();
  expect(querySolver()).toBeNull();
});

it("does not repeat a cancelled prompt on return to the foreground", async () => {
  const { authenticateOwner } = await renderWithLock("cancelled");

  await simulateBackground(1000);

  expect(authenticateOwner).toHaveBeenCalledTimes(1);
});

it("opens with a warning after the device passcode was removed", async () => {
  await renderWithLock("no-passcode");

  expect(querySolver()).toBeVisible();
  expect(screen.getByText(/app lock is paused/)).toBeVisible();
});

it("locks again once the device has a passcode again", async () => {
  await renderWithLock("no-passcode");

  await simulateBackground(30_000);

  expect(queryLockTitle()).toBeVisible();
});

it("stays open after 29 s in the background", async () => {
  await renderWithLock();

  await simulateBackground(29_000);

  expect(querySolver()).toBeVisible();
});

it.each(["inactive", "background"])("hides the content while the app is %s", async (appState) => {
  await renderWithLock();

  await changeAppState(appState);

  expect(querySolver()).toBeNull();
});

it("keeps a half-filled form through a lock", async () => {
  const { authenticateOwner } = await renderWithLock();
  await openLoadEditor();
  await fillFields({ Name: "168 gr" });
  await simulateBackground(30_000);

  authenticateOwner.mockResolvedValueOnce("authenticated");
  await pressButton("Unlock");

  expect(getField("Name")).toHaveDisplayValue("168 gr");
});

it("hides an open sheet", async () => {
  await renderWithLock();
  await pressButton(/^Wind:/);
  const windSpeedField = getField("Wind speed");

  await simulateBackground(30_000);

  expect(windSpeedField).not.toBeVisible();
});

it("hides an open dialog", async () => {
  await renderWithLock();
  await openRifleDetail();
  await pressButton("Delete rifle");
  const cancelButton = screen.getByRole("button", { name: "Cancel" });

  await simulateBackground(30_000);

  expect(cancelButton).not.toBeVisible();
});

it("locks before it offers to restore a lost store", async () => {
  const { services } = await renderWithLock();
  await changeAppState("background");
  await advanceTime(1000);
  for (const key of services.keyValueStore.getAllKeys()) services.keyValueStore.remove(key);

  await restartApp(services);

  expect(queryLockTitle()).toBeVisible();
  expect(screen.queryByText("Restore your records?")).toBeNull();
});

it("leaves the app on a back press while locked", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  await renderWithLock("cancelled");
  const [, newestListener] = addEventListener.mock.lastCall;

  expect(newestListener()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

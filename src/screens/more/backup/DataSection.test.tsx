import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../../test/actions";
import { createPopulatedDatabase, dumpStorage } from "../../../../test/factories/backup";
import { renderApp, restartApp } from "../../../../test/renderApp";

const renderSettings = async () => {
  const { services } = await renderApp({ services: createPopulatedDatabase().services });
  await openTab("More");
  await pressButton(/^Settings/);
  return { services };
};

it("shows when the last export was made", async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 16, 5));
  await renderSettings();

  await pressButton("Export and import, Last export: never");
  await pressButton("Export");
  await pressButton("Back");

  expect(screen.getByText("Last export: 1 May 2026, 16:05")).toBeVisible();
});

it("deletes all data after a confirmation, and offers no restore at the next start", async () => {
  const { services } = await renderSettings();

  await pressButton("Delete all data");
  await pressButton("Delete all");
  expect(screen.getByText("All data deleted.")).toBeVisible();
  expect(dumpStorage(services).files).toEqual({});

  await restartApp(services);
  expect(screen.getByText("Add a rifle to start")).toBeVisible();
});

it("deletes nothing on Cancel", async () => {
  const { services } = await renderSettings();
  const expectedStorage = dumpStorage(services);

  await pressButton("Delete all data");
  await pressButton("Cancel");

  expect(dumpStorage(services)).toEqual(expectedStorage);
});

it("reports a deletion that failed", async () => {
  const { services } = await renderSettings();
  jest.spyOn(services.fileSystem, "deleteDirectory").mockImplementation(() => {
    throw new Error("Simulated deletion failure");
  });

  await pressButton("Delete all data");
  await pressButton("Delete all");

  expect(screen.getByText("Not everything could be deleted. Try again.")).toBeVisible();
});

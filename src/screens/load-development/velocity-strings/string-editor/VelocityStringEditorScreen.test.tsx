import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../../test/actions";
import { listStoredRecords } from "../../../../../test/factories/database";
import { createFitFile } from "../../../../../test/factories/fitFile";
import { createVelocityString } from "../../../../../test/factories/velocityString";
import { changeAppState } from "../../../../../test/flows/appState";
import { chooseFiles } from "../../../../../test/flows/chronograph";
import { renderStringList } from "../../../../../test/flows/velocityStrings";
import { restartApp } from "../../../../../test/renderApp";

const readString = (services) => listStoredRecords(services, "velocityStrings")[0];

const listStoredVelocities = (services) =>
  readString(services).readings.map(({ velocity }) => `${velocity.text} ${velocity.unit}`);

it("saves readings typed in one run, including one that was not yet added", async () => {
  const { services } = await renderStringList();
  await pressButton("New string");

  await pressButton("Readings unit: m/s");
  await fillFields({ "Shot 1": "2701" });
  await pressButton("Add reading");
  await fillFields({ "Shot 2": "2705" });
  await pressButton("Save string");

  expect(listStoredVelocities(services)).toEqual(["2701 fps", "2705 fps"]);
  expect(screen.getByLabelText(/^Average of 2: 823\.9 m\/s/)).toBeVisible();
});

it("refuses a single reading", async () => {
  await renderStringList();
  await pressButton("New string");

  await fillFields({ "Shot 1": "800" });
  await pressButton("Save string");

  expect(screen.getByText("A string needs at least 2 readings that count.")).toBeVisible();
});

it("corrects and removes readings", async () => {
  const { services } = await renderStringList({ strings: [createVelocityString([800, 810, 802])] });
  await pressButton(/^175 gr match/);
  await pressButton("Edit string");

  await pressButton("Shot 2, 810 m/s");
  await fillFields({ "Shot 2": "801" });
  await pressButton("Shot 1, 800 m/s");
  await pressButton("Remove shot 1");
  await pressButton("Save string");

  expect(listStoredVelocities(services)).toEqual(["801 m/s", "802 m/s"]);
});

it("imports into an open form, with the date of the file", async () => {
  const { services } = await renderStringList();
  const startDate = new Date(2025, 4, 12, 10, 16);
  await pressButton("New string");
  await fillFields({ Temperature: "12" });

  await pressButton("Import chronograph");
  await chooseFiles(services, { "a.fit": createFitFile([800.126, 801], { startDate }) });
  await pressButton("Save string");

  expect(listStoredVelocities(services)).toEqual(["800.13 m/s", "801 m/s"]);
  expect(readString(services)).toMatchObject({
    date: startDate.toISOString(),
    temperature: { text: "12" },
  });
});

it("joins several files into a new string", async () => {
  const { services } = await renderStringList();

  await pressButton("Import");
  await chooseFiles(services, { "a.fit": createFitFile([800]), "b.fit": createFitFile([801]) });
  await pressButton("All");
  await pressButton("Preview");
  await pressButton("Save string");

  expect(listStoredVelocities(services)).toEqual(["800 m/s", "801 m/s"]);
});

it("asks before discarding imported readings", async () => {
  const { services } = await renderStringList();
  await pressButton("Import");
  await chooseFiles(services, { "a.fit": createFitFile([800, 801]) });

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("keeps imported and typed readings if the system ends the app in the background", async () => {
  const { services } = await renderStringList();
  await pressButton("Import");
  await chooseFiles(services, { "a.fit": createFitFile([800, 801]) });
  await fillFields({ "Shot 3": "802" });

  await changeAppState("background");
  await restartApp(services);
  await pressButton("Save string");

  expect(listStoredVelocities(services)).toEqual(["800 m/s", "801 m/s", "802 m/s"]);
});

import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../../test/actions";
import { listStoredRecords } from "../../../../../test/factories/database";
import { createVelocityString } from "../../../../../test/factories/velocityString";
import { exportCsvText } from "../../../../../test/flows/loadDevelopment";
import { renderStringList } from "../../../../../test/flows/velocityStrings";

const COLD_STRING = createVelocityString([798, 799, 800, 801, 802], { temperatureC: 5 });

const createWarmString = (velocitiesMps) =>
  createVelocityString(velocitiesMps, { id: "string-2", temperatureC: 25 });

const openString = () => pressButton(/^175 gr match, 800\.0 m\/s/);

const renderString = async (options) => {
  const { services } = await renderStringList({ strings: [COLD_STRING], ...options });
  await openString();
  return { services, readLoad: () => listStoredRecords(services, "loads")[0] };
};

it("shows the figures with their intervals", async () => {
  await renderString();

  for (const label of [
    "Average of 5: 800.0 m/s ±1.5",
    "SD 1.6 1.0–3.8",
    "ES 4.0 m/s",
    "Energy 3629 J",
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it("leaves a reading out without deleting it", async () => {
  const { services } = await renderString();

  await pressButton("Shot 1, 798 m/s");

  expect(screen.getByLabelText(/^Average of 4: 800\.5 m\/s/)).toBeVisible();
  expect(listStoredRecords(services, "velocityStrings")[0].readings).toHaveLength(5);
});

it("keeps two readings counted", async () => {
  await renderString({ strings: [createVelocityString([799, 801])] });

  await pressButton("Shot 1, 799 m/s");

  expect(screen.getByText("A string needs at least 2 readings that count.")).toBeVisible();
});

it("updates the load, and undoes that after the screen was left", async () => {
  const { readLoad } = await renderString();
  const originalLoad = readLoad();
  await pressButton("Use as muzzle velocity");
  expect(readLoad().muzzleVelocity).toEqual({ text: "800", unit: "m/s" });

  await pressButton("Back");
  await openString();
  await pressButton("Undo");

  expect(readLoad()).toEqual(originalLoad);
});

it("asks for a temperature before updating a load with a powder sensitivity", async () => {
  const { readLoad } = await renderString({
    strings: [createVelocityString([799, 801])],
    load: {
      powderSensitivity: { text: "0.5", unit: "m/s/°C" },
      powderTemperature: { text: "20", unit: "°C" },
    },
  });

  await pressButton("Use as muzzle velocity");

  expect(screen.getByText("What was the temperature?")).toBeVisible();
  expect(readLoad().muzzleVelocity.text).toBe("850");
});

it("stores a sensitivity with a velocity of known temperature", async () => {
  const { readLoad } = await renderString({
    strings: [COLD_STRING, createWarmString([809, 810, 811])],
  });

  await pressButton(/^0\.5 m\/s per °C/);
  await pressButton("Use both");

  expect(readLoad()).toMatchObject({
    muzzleVelocity: { text: "800", unit: "m/s" },
    powderTemperature: { text: "5", unit: "°C" },
    powderSensitivity: { text: "0.5", unit: "m/s/°C" },
  });
});

it("offers no sensitivity that the scatter explains", async () => {
  await renderString({ strings: [COLD_STRING, createWarmString([796, 801, 806])] });

  expect(screen.getByText(/^The scatter of these strings/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /per °C/ })).toBeNull();
});

it("asks before a mistyped reading changes the load", async () => {
  const { services } = await renderStringList({ strings: [createVelocityString([800, 80, 801])] });
  await pressButton(/^175 gr match/);

  await pressButton("Use as muzzle velocity");

  expect(screen.getByText("Use this average?")).toBeVisible();
  expect(listStoredRecords(services, "loads")[0].muzzleVelocity.text).toBe("850");
});

it("exports the readings as CSV", async () => {
  const { services } = await renderString();

  expect(await exportCsvText(services)).toMatch(/^5,802,/m);
});

import { act, screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { changeAppState } from "../../../../test/flows/appState";
import { renderSolver } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";
import { createSolverDraft } from "../../../validation";

const HOUR_MS = 3_600_000;
const LEVEL_TILE = { name: "Angle: 0°, level" };

const returnFromBackground = async (elapsedHours) => {
  await changeAppState("background");
  jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);
  await changeAppState("active");
};

describe("shot angle", () => {
  const renderWithAngle = () => renderSolver({ fields: { shotAngle: "-30" } });

  it("is a chip until one tap sets it level", async () => {
    await renderWithAngle();
    expect(screen.getByText("30° downhill")).toBeVisible();

    await pressButton(/^Angle:/);
    await pressButton("Set level");
    await pressButton("Done");

    expect(screen.queryByText("30° downhill")).toBeNull();
  });

  it("returns to level after six hours with the app open", async () => {
    await renderWithAngle();

    await act(async () => jest.advanceTimersByTime(6.02 * HOUR_MS));

    expect(screen.getByLabelText(/^Drop · dial UP: 4\.7 MIL/)).toBeVisible();
  });

  it("returns to level after six hours in the background", async () => {
    await renderWithAngle();

    await returnFromBackground(6);

    expect(screen.getByRole("button", LEVEL_TILE)).toBeVisible();
  });
});

it("treats the conditions of a draft without timestamps as old", async () => {
  await renderApp({
    addRecords: (database) => {
      addProfile(database);
      database.saveSolverDraft({
        ...createSolverDraft({ unitSystem: "metric" }),
        shotAngle: { text: "30", unit: "°" },
        editedAt: undefined,
        airEditedAt: undefined,
        windEditedAt: undefined,
      });
    },
  });

  expect(screen.getByRole("button", LEVEL_TILE)).toBeVisible();
  expect(screen.getByText("Air may be old")).toBeVisible();
});

it("shows the age of each old condition until it is confirmed", async () => {
  await renderSolver();
  await returnFromBackground(72);
  expect(screen.getByText("Air is 3 days old")).toBeVisible();

  await pressButton(/^Air:/);
  await pressButton("Still right");
  await pressButton("Done");

  expect(screen.queryByText("Air is 3 days old")).toBeNull();
  expect(screen.getByText("Wind is 3 days old")).toBeVisible();
});

it("converts a sea-level pressure once", async () => {
  await renderSolver({ fields: { altitude: "600", pressure: "1020" } });
  await pressButton(/^Air:/);
  await pressButton("Convert from sea level");
  await pressButton("Done");

  await pressButton("Air: 15 °C, 949.5 hPa");

  expect(screen.queryByText("Convert from sea level")).toBeNull();
});

it("solves with a questioned pressure once the user keeps it", async () => {
  await renderSolver();
  await pressButton(/^Air:/);
  await fillFields({ "Station pressure": "747" });

  await pressButton("Keep 747 hPa");
  await pressButton("Done");

  expect(screen.getByLabelText(/^Drop · dial UP: 4\.1 MIL/)).toBeVisible();
});

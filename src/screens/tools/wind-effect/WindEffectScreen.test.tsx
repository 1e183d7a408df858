import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  openTab,
  performGesture,
  pressButton,
  pressSegment,
} from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { renderSolver, selectUnitSystem } from "../../../../test/flows/solver";
import { renderApp, restartApp } from "../../../../test/renderApp";

const openWindEffect = async () => {
  await openTab("Tools");
  await pressButton(/^Wind Effect/);
};

const renderWindEffect = async (options) => {
  const { services } = await renderSolver(options);
  await openWindEffect();
  return { services };
};

const enterDirection = async (text) => {
  await pressButton(/^From /);
  await fillFields({ "Wind direction": text });
  await pressButton("Done");
};

it("marks the cell of the solver's distance and wind", async () => {
  await renderWindEffect();

  expect(screen.getByLabelText("600 m, 4 m/s: 1.3 MIL left, hold right")).toBeSelected();
});

it("shows the drift in the chosen unit", async () => {
  await renderWindEffect();

  for (const [unit, expectedLabel] of [
    ["MOA", "600 m, 4 m/s: 4.6 MOA left, hold right"],
    ["cm", "1000 m, 4 m/s: 272 cm left, hold right"],
    ["clicks", "600 m, 4 m/s: 13 clicks left, hold right"],
  ]) {
    await pressSegment(unit);
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  }
});

it("says that a wind from 9 o'clock moves the impact right", async () => {
  await renderWindEffect();
  await pressButton(/^From 3 o'clock/);

  await performGesture("wind-clock", [{ x: 0, y: 84 }]);
  await pressButton("Done");

  expect(screen.getByText("Impact moves right")).toBeVisible();
});

it("says that a tailwind gives no drift", async () => {
  await renderWindEffect();

  await enterDirection("180");

  expect(screen.getByText(/^A pure head or tail wind gives no drift/)).toBeVisible();
});

it("shows the impact of a pressed cell", async () => {
  await renderWindEffect();

  await pressButton(/^300 m, 4 m\/s/);

  expect(screen.getByLabelText(/^Drift 17\.[56] cm left$/)).toBeVisible();
  expect(screen.getByLabelText("Dial or hold: R 0.6 MIL · 6 clicks")).toBeVisible();
});

it("agrees with Solver home for a quartering wind", async () => {
  await renderWindEffect();
  await enterDirection("45");
  await pressSegment("cm");
  const cellLabel = screen.getByLabelText(/^900 m, 10 m\/s/).props["aria-label"];
  const [cellDrift] = cellLabel.match(/\d+ cm/);

  await pressButton(cellLabel);
  await pressButton("Use in the Solver");

  expect(screen.getByLabelText(new RegExp(`^Windage · RIGHT: .*, ${cellDrift}$`))).toBeVisible();
});

it("takes the speeds in mph", async () => {
  await renderWindEffect();

  await pressButton("Up to unit: m/s");

  // 10 mph is 4.4704 m/s, and drift is proportional to the crosswind.
  expect(screen.getByLabelText("600 m, 10 mph: 1.5 MIL left, hold right")).toBeVisible();
});

it("keeps the speed range across a restart", async () => {
  const { services } = await renderWindEffect();
  await fillFields({ "Speed from": "1", "Up to": "5" });

  await restartApp(services);
  await openWindEffect();

  expect(getField("Speed from")).toHaveDisplayValue("1");
  expect(getField("Up to")).toHaveDisplayValue("5");
});

it("has round speeds in mph after a switch to imperial", async () => {
  await renderWindEffect();
  await fillFields({ "Up to": "6" });

  await selectUnitSystem("Imperial", "Tools");

  expect(screen.getByLabelText(/^100 yd, 25 mph/)).toBeVisible();
});

it("follows a wind unit that differs from the unit system's", async () => {
  await renderApp({
    addRecords: (database) => {
      addProfile(database);
      database.updatePreferences({
        unitOverrides: { wind: "km/h" },
        windSpeedRanges: { metric: { start: "1", end: "5", unit: "m/s" } },
      });
    },
  });

  await openWindEffect();

  expect(screen.getByLabelText(/^100 m, 40 km\/h/)).toBeVisible();
});

it("shows the error of a speed instead of a stale grid", async () => {
  await renderWindEffect();

  await fillFields({ "Up to": "41" });

  expect(screen.getByText("Enter a wind speed from 0 to 40 m/s.")).toBeVisible();
  expect(screen.queryByLabelText(/^600 m, /)).toBeNull();
});

it("asks for a rifle on a fresh install", async () => {
  await renderApp();

  await openWindEffect();

  expect(screen.getByText("Add a rifle to start")).toBeVisible();
});

describe("the Tools tab", () => {
  it("previews the drift at the solver's distance", async () => {
    await renderSolver();

    await openTab("Tools");

    expect(screen.getByText("1.3")).toBeVisible();
    expect(screen.getByText(/^MIL to hold at 600 m/)).toBeVisible();
  });

  it("omits the preview while a solver input is invalid, and still opens a solver tool", async () => {
    await renderSolver({ fields: { distance: "" } });

    await openTab("Tools");
    expect(screen.queryByText(/^MIL to hold at/)).toBeNull();
    await pressButton(/^Shot details,/);
    expect(screen.getByText("Enter a distance from 1 to 2000 m.")).toBeVisible();
  });
});

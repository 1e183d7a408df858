import { fireEvent, screen } from "@testing-library/react-native";

import { MATCH_RIFLE, PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import {
  fillFields,
  getField,
  openTab,
  performGesture,
  pressButton,
} from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { renderSolver, selectUnitSystem } from "../../../../test/flows/solver";
import { renderApp, restartApp } from "../../../../test/renderApp";
import { saveRifle } from "../../../services/storage";

const getDropLabel = () => screen.getByLabelText(/^Drop/).props["aria-label"];

const fillAirFields = async (textsByLabel) => {
  await pressButton(/^Air/);
  await fillFields(textsByLabel);
};

describe("solution", () => {
  it.each([
    /^Drop · dial UP: 4\.7 MIL, 47 clicks, 16\.[01] MOA, 280 cm$/,
    /^Windage · RIGHT: 1\.3 MIL, 13 clicks, 4\.6 MOA, 79\.\d cm$/,
    "Velocity 518 m/s",
    /^Energy 152\d J$/,
    /^Flight time 0\.9[01] s$/,
  ])("shows %s", async (expectedLabel) => {
    await renderSolver();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it("leads with MOA for an MOA scope", async () => {
    await renderSolver({ rifle: { clickValue: { text: "0.25", unit: "MOA" } } });

    expect(screen.getByLabelText(/^Windage · RIGHT: 4\.56 MOA, 18 clicks, 1\.3 MIL/)).toBeVisible();
  });

  it("has two decimals for 0.05 MIL clicks", async () => {
    await renderSolver({ rifle: { clickValue: { text: "0.05", unit: "MIL" } } });

    expect(screen.getByLabelText(/^Drop · dial UP: 4\.67 MIL, 93 clicks/)).toBeVisible();
  });

  it("says DOWN where the shot lands high", async () => {
    await renderSolver({
      zero: { height: { text: "50", unit: "mm" } },
      fields: { distance: "100" },
    });

    expect(screen.getByLabelText(/^Drop · dial DOWN: 0\.5 MIL, 5 clicks/)).toBeVisible();
  });

  it("shows the message of an invalid input instead of a stale solution", async () => {
    await renderSolver();

    await fillFields({ "Target distance": "2001" });

    expect(screen.getAllByText("Enter a distance from 1 to 2000 m.")[0]).toBeVisible();
    expect(screen.queryByLabelText(/^Drop/)).toBeNull();
  });

  it("says how far the load reaches when the distance is unreachable", async () => {
    await renderSolver({ load: PELLET_LOAD, fields: { distance: "2000" } });

    expect(
      screen.getByText(/^This load can't reach 2000 m\. It reaches about \d{3} m\.$/),
    ).toBeVisible();
  });

  it("refuses a temperature that takes the muzzle velocity below 50 m/s", async () => {
    const powder = {
      powderSensitivity: { text: "3", unit: "m/s/°C" },
      powderTemperature: { text: "15", unit: "°C" },
    };

    await renderSolver({ load: { ...PELLET_LOAD, ...powder }, fields: { temperature: "-50" } });

    expect(
      screen.getByText(/^At -50 °C this load's muzzle velocity is out of range/),
    ).toBeVisible();
  });

  it("gives one result for 914.4 m and 1000 yd", async () => {
    await renderSolver({ fields: { distance: "914.4" } });
    const metricLabel = getDropLabel();

    await pressButton("Target distance unit: m");

    expect(getField("Target distance")).toHaveDisplayValue("1000");
    expect(screen.getByLabelText(metricLabel)).toBeVisible();
  });
});

describe("distance", () => {
  it("steps a typed distance to the next tick", async () => {
    await renderSolver({ fields: { distance: "603" } });

    await pressButton("Increase distance");

    expect(getField("Target distance")).toHaveDisplayValue("605");
  });

  it("follows a drag of the ruler", async () => {
    await renderSolver();

    await performGesture("distance-dial", [{ translationX: 0 }, { translationX: 90 }]);

    expect(getField("Target distance")).toHaveDisplayValue("550");
  });

  it("follows the screen reader's decrement action", async () => {
    await renderSolver();

    fireEvent(getField("Distance dial"), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });

    expect(getField("Target distance")).toHaveDisplayValue("595");
  });
});

describe("wind", () => {
  it("takes the direction from a drag on the clock", async () => {
    await renderSolver();
    await pressButton(/^Wind:/);

    await performGesture("wind-clock", [{ x: 0, y: 84 }]);

    expect(screen.getByLabelText("Windage L 1.3 MIL")).toBeVisible();
  });
});

describe("pressure", () => {
  it("follows the altitude until one is typed", async () => {
    await renderSolver({ fields: { altitude: "1500" } });

    expect(screen.getByRole("button", { name: "Air: 15 °C, ≈845.6 hPa" })).toBeVisible();
  });

  it("gives the same drop for a typed 845.6 hPa without an altitude and at 1500 m", async () => {
    await renderSolver({ fields: { pressure: "845.6", altitude: "" } });
    const initialLabel = getDropLabel();

    await fillAirFields({ Altitude: "1500" });
    await pressButton("Done");

    expect(screen.getByLabelText(initialLabel)).toBeVisible();
  });

  it("rejects 1013 hPa at 2000 m", async () => {
    await renderSolver();

    await fillAirFields({ Altitude: "2000", "Station pressure": "1013" });

    expect(screen.getByText(/^1013 hPa is too high for 2000 m/)).toBeVisible();
  });

  it("converts a sea-level pressure once", async () => {
    await renderSolver();
    await fillAirFields({ Altitude: "2000", "Station pressure": "1013.25" });

    await pressButton("Convert from sea level");

    expect(getField("Station pressure")).toHaveDisplayValue("795");
    expect(screen.queryByText("Convert from sea level")).toBeNull();
  });

  it("returns to the estimate", async () => {
    await renderSolver();
    await fillAirFields({ Altitude: "2000", "Station pressure": "1013" });

    await pressButton("Estimate from altitude");

    expect(screen.getByText(/^Using 795 hPa, estimated/)).toBeVisible();
  });
});

describe("state", () => {
  it("keeps the inputs across a restart", async () => {
    const { services } = await renderSolver();
    await fillFields({ "Target distance": "437" });

    await restartApp(services);

    expect(getField("Target distance")).toHaveDisplayValue("437");
  });

  it("keeps the selected load across a restart", async () => {
    const { services } = await renderApp({
      addRecords: (database) => {
        addProfile(database, { rifleId: "rifle-2", loadId: "load-2", rifle: { name: "Stalker" } });
        addProfile(database);
      },
    });
    await pressButton(/^Selected load/);
    await pressButton(/^Stalker/);

    await restartApp(services);

    expect(screen.getByRole("button", { name: /^Selected load: Stalker/ })).toBeVisible();
  });

  it("announces the selected load in the chooser", async () => {
    await renderApp({
      addRecords: (database) => addProfile(database, { rifle: { name: "Stalker" } }),
    });

    await pressButton(/^Selected load/);

    expect(screen.getByRole("button", { name: /^Stalker/ })).toBeSelected();
  });

  it("shows the inputs in the new unit system", async () => {
    await renderSolver({ fields: { distance: "914.4" } });

    await selectUnitSystem("Imperial");

    expect(getField("Target distance")).toHaveDisplayValue("1000");
  });

  it("shows the inputs as typed after switching the unit system and back", async () => {
    await renderSolver({ fields: { distance: "600.0" } });

    await selectUnitSystem("Imperial");
    await selectUnitSystem("Metric");

    expect(getField("Target distance")).toHaveDisplayValue("600.0");
  });

  it("keeps the display on only while it has the focus", async () => {
    const { services } = await renderSolver();
    const activate = jest.spyOn(services.keepAwake, "activate");
    const deactivate = jest.spyOn(services.keepAwake, "deactivate");

    await openTab("More");
    expect(deactivate).toHaveBeenCalledTimes(1);
    await openTab("Solver");
    expect(activate).toHaveBeenCalledTimes(1);
  });

  it("asks for a load when the only rifle has none", async () => {
    await renderApp({ addRecords: (database) => saveRifle(database, "rifle-1", MATCH_RIFLE) });

    expect(screen.getByText("Now add a load")).toBeVisible();
  });
});

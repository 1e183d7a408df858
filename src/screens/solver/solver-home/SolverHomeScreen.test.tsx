import { fireEvent, screen } from "@testing-library/react-native";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { MATCH_RIFLE, PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import {
  fillFields,
  getField,
  openTab,
  performGesture,
  pressButton,
  pressSegment,
  pressSwitch,
} from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addProfile } from "../../../../test/factories/profile";
import { openLoadEditor, renderSolver, selectUnitSystem } from "../../../../test/flows/solver";
import { renderApp, restartApp } from "../../../../test/renderApp";
import { saveRifle } from "../../../services/storage";

const getDropLabel = () => screen.getByLabelText(/^Drop/).props["aria-label"];

const fillAirFields = async (textsByLabel) => {
  await pressButton(/^Air/);
  await fillFields(textsByLabel);
};

describe("solution", () => {
  it("shows every output", async () => {
    await renderSolver();

    for (const expectedLabel of [
      /^Drop · dial UP: 4\.7 MIL, 47 clicks, 16\.[01] MOA, 280 cm$/,
      /^Windage · RIGHT: 1\.3 MIL, 13 clicks, 4\.6 MOA, 79\.\d cm$/,
      "Velocity 518 m/s",
      /^Energy 152\d J$/,
      /^Flight time 0\.9[01] s$/,
    ]) {
      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    }
  });

  it("counts the turns of the turret", async () => {
    await renderSolver({ rifle: { travelPerTurn: "4" } });

    expect(screen.getByLabelText(/4\.7 MIL, 1 turn \+ 0\.7, 47 clicks/)).toBeVisible();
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
  it("gives the same drop for a typed 845.6 hPa without an altitude and at 1500 m", async () => {
    await renderSolver({ fields: { pressure: "845.6", altitude: "" } });
    const initialLabel = getDropLabel();

    await fillAirFields({ Altitude: "1500" });
    await pressButton("Done");

    expect(screen.getByLabelText(initialLabel)).toBeVisible();
  });

  it("refuses 1013 hPa at 2000 m, and offers the estimate", async () => {
    await renderSolver();
    await fillAirFields({ Altitude: "2000", "Station pressure": "1013" });
    expect(screen.getByText(/^1013 hPa is too high for 2000 m/)).toBeVisible();

    await pressButton("Estimate from altitude");
    await pressButton("Done");

    expect(screen.getByLabelText("Air: 15 °C, ≈795 hPa")).toBeVisible();
  });
});

describe("state", () => {
  it("asks for a load when the only rifle has none", async () => {
    await renderApp({ addRecords: (database) => saveRifle(database, "rifle-1", MATCH_RIFLE) });

    expect(screen.getByText("Now add a load")).toBeVisible();
  });

  it("keeps the selected load and the inputs across a restart", async () => {
    const { services } = await renderApp({
      addRecords: (database) => {
        addProfile(database, { rifleId: "rifle-2", loadId: "load-2", rifle: { name: "Stalker" } });
        addProfile(database);
      },
    });
    await pressButton(/^Selected load/);
    await pressButton(/^Stalker/);
    await fillFields({ "Target distance": "437" });

    await restartApp(services);

    expect(getField("Target distance")).toHaveDisplayValue("437");
    await pressButton(/^Selected load: Stalker/);
    expect(screen.getByLabelText(/^Stalker/)).toBeSelected();
  });

  it("shows the inputs as typed after switching the unit system and back", async () => {
    await renderSolver({ fields: { distance: "600.0" } });

    await selectUnitSystem("Imperial");
    expect(getField("Target distance")).toHaveDisplayValue("656.2");
    await selectUnitSystem("Metric");

    expect(getField("Target distance")).toHaveDisplayValue("600.0");
  });

  it("changes only the results of the kinds changed in Settings", async () => {
    await renderSolver();
    await openTab("More");
    await pressButton(/^Settings/);
    await pressButton(/^Mix units/);

    await pressSegment("Velocity: fps");
    await openTab("Solver");

    expect(screen.getByLabelText(/^Velocity \d+ fps$/)).toBeVisible();
    expect(screen.getByLabelText(/^Energy \d+ J$/)).toBeVisible();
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
});

// Without an offset, py-ballisticcalc gives 4.67 MIL up and 1.33 MIL right.
describe("an offset that is low and right", () => {
  it("dials further up and less right once it is switched on", async () => {
    await renderSolver({ load: { offsets: [SUPPRESSOR_OFFSET] } });

    await pressButton(/^Selected load/);
    await pressSwitch("Suppressor");
    await pressButton("Done");

    expect(screen.getByLabelText(/^Drop · dial UP: 5.0 MIL/)).toBeVisible();
    expect(screen.getByLabelText(/^Windage · RIGHT: 1.1 MIL/)).toBeVisible();
  });

  const renderWithActiveOffset = () =>
    renderSolver({ load: { offsets: [{ ...SUPPRESSOR_OFFSET, isActive: true }] } });

  it("adds to a zero to the left, entered in the load editor", async () => {
    await renderWithActiveOffset();
    await openLoadEditor();

    await pressButton(/^Zero off centre/);
    await fillFields({ "Zero sideways": "-50" });
    await pressButton("Save load");

    expect(screen.getByLabelText(/^Windage · RIGHT: 1.6 MIL/)).toBeVisible();
  });

  it("is a chip here, on the target and in the hunting range", async () => {
    await renderWithActiveOffset();

    for (const names of [[], ["Target"], ["Back", "All", /^Hunting range/]]) {
      for (const name of names) await pressButton(name);
      expect(screen.getByText("Suppressor: 0.3 MIL low, 0.2 right")).toBeVisible();
    }
  });
});

describe("a questioned value", () => {
  it("of a stored rifle, and then of its load, is corrected on request", async () => {
    const { services } = await renderSolver({
      rifle: { sightHeight: { text: "1.5", unit: "mm" } },
      load: { ...PELLET_LOAD, muzzleVelocity: { text: "780", unit: "m/s" } },
    });

    await pressButton("Use 1.5 in");
    await pressButton("Use 780 fps");

    expect(listStoredRecords(services, "rifles")[0].sightHeight).toEqual({
      text: "1.5",
      unit: "in",
    });
    expect(listStoredRecords(services, "loads")[0].muzzleVelocity).toEqual({
      text: "780",
      unit: "fps",
    });
  });

  it("is not asked about again once it is kept", async () => {
    const { services } = await renderSolver({ load: { bc: ".505" } });

    await pressButton("Keep G7");
    await restartApp(services);

    expect(screen.queryByRole("button", { name: "Keep G7" })).toBeNull();
    expect(listStoredRecords(services, "loads")).toMatchObject([{ bc: ".505", dragModel: "G7" }]);
  });
});

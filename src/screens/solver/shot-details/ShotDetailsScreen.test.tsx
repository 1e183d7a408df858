import { screen } from "@testing-library/react-native";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { PELLET_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { fillFields, pressButton, selectOption } from "../../../../test/actions";
import { renderSolverTool } from "../../../../test/flows/solver";

const renderShotDetails = (options) => renderSolverTool("Shot details", options);

// With a stability factor of 2.46, Litz's formulas give 96.7 mm of drift and 0.42 MOA of jump.
// The zero absorbed 2.5 mm of drift at 100 m, which is 14.9 mm at 600 m.
it("shows each part of the correction, and the flight", async () => {
  await renderShotDetails();

  for (const expectedLabel of [
    "Elevation U 4.67 MIL at 600 m",
    "Drop: U 4.67",
    "Wind: R 1.33",
    "Spin drift: L 0.14, not included",
    "Crosswind jump: D 0.12, not included",
    "Mach at the target: 1.52",
    "Stability factor 2.46",
    // py-ballisticcalc gives −529.5 mm at 325 m, which an elevation of 4.668 MIL raises to 988 mm.
    /^Highest point: 98\.8 cm at 32\d m$/,
  ]) {
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  }
});

it("lists an offset among the parts, and counts it in the turns", async () => {
  await renderShotDetails({
    rifle: { travelPerTurn: "4" },
    load: { offsets: [{ ...SUPPRESSOR_OFFSET, isActive: true }] },
  });

  expect(screen.getByLabelText("Offset: U 0.30")).toBeVisible();
  expect(screen.getByLabelText("Offset: L 0.20")).toBeVisible();
  expect(screen.getByText("1 turn + 1.0 MIL")).toBeVisible();
});

it("shows the density altitude of the standard air at 2000 m", async () => {
  await renderShotDetails({ fields: { temperature: "2", pressure: "794.95", altitude: "" } });

  expect(screen.getByLabelText("Density altitude: 2000 m")).toBeVisible();
});

it("shows the muzzle velocity at the air temperature", async () => {
  await renderShotDetails({
    load: {
      powderSensitivity: { text: "1", unit: "fps/°F" },
      powderTemperature: { text: "95", unit: "°F" },
    },
  });

  expect(screen.getByLabelText("Muzzle velocity at 15 °C: 839 m/s")).toBeVisible();
});

it("names a missing twist and length", async () => {
  await renderShotDetails({ rifle: { twist: undefined }, load: { bulletLength: undefined } });

  expect(screen.getByText(/: the rifle's twist rate, bullet length\.$/)).toBeVisible();
  expect(screen.queryByLabelText(/^Spin drift/)).toBeNull();
});

it("reverses the spin drift once a left-hand twist is entered", async () => {
  await renderShotDetails({ rifle: { twist: undefined } });

  await pressButton("Edit rifle");
  await fillFields({ "Twist rate": "10" });
  await selectOption("Twist direction", "Left-hand");
  await pressButton("Save rifle");

  expect(screen.getByLabelText("Spin drift: R 0.14, not included")).toBeVisible();
});

it("gives a pellet no stability factor", async () => {
  await renderShotDetails({
    load: { ...PELLET_LOAD, bulletLength: { text: "0.230", unit: "in" } },
    fields: { distance: "40" },
  });

  expect(screen.getByText(/are for bullets, not pellets\.$/)).toBeVisible();
});

it("says when the distance is out of reach", async () => {
  await renderShotDetails({ load: PELLET_LOAD, fields: { distance: "2000" } });

  expect(screen.getByText(/^This load can't reach 2000 m/)).toBeVisible();
});

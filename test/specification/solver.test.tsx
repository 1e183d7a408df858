import { screen } from "@testing-library/react-native";

import { fillFields, openTab, pressButton, pressSegment, selectOption } from "../actions";
import { addProfile, setSolverFields } from "../factories/profile";
import { renderApp } from "../renderApp";

// The solver's screens in imperial units. The tests beside each screen use metric units.
//
// The load and wind are those of the acceptance checks. At 500 m (546.8 yd) py-ballisticcalc gives
// 67.66 in of drop, 20.83 in of drift, 1862 fps, 1293 ft·lbf and 0.72 s. Its dry air is 0.3% denser
// than the solver's initial air.

const RELATIVE_TOLERANCE = 0.01;

const selectImperialUnits = (database) => database.updatePreferences({ unitSystem: "imperial" });

const renderReferenceCase = () =>
  renderApp({
    addRecords: (database) => {
      addProfile(database, { load: { weight: { text: "168", unit: "gr" } } });
      setSolverFields(database, { distance: "500", windSpeed: "4" });
      selectImperialUnits(database);
    },
  });

const fillSheet = async (buttonName, textsByLabel) => {
  await pressButton(buttonName);
  await fillFields(textsByLabel);
  await pressButton("Done");
};

/** Asserts that the label matching `labelPattern` has each quantity, such as "39.0 in", to 1%. */
const expectQuantities = (labelPattern, ...expectedQuantities) => {
  const { props } = screen.getByLabelText(labelPattern);
  const label = props["aria-label"] ?? props.accessibilityLabel;
  for (const quantity of expectedQuantities) {
    const [expectedText, unit] = quantity.split(" ");
    const [, text] = label.match(new RegExp(`(-?[\\d.]+) ${unit}(?:,| |$)`)) ?? [];
    expect(Math.abs(text / expectedText - 1)).toBeLessThan(RELATIVE_TOLERANCE);
  }
};

it("shows every output for a rifle and load typed on a fresh install", async () => {
  await renderApp({ addRecords: selectImperialUnits });
  await pressButton("Add rifle");
  await fillFields({ Name: "Match rifle", "Sight height": "1.575" });
  await pressButton("Save and add a load");
  await fillFields({
    Name: "168 gr",
    Weight: "168",
    "Muzzle velocity": "2788.7",
    "Ballistic coefficient": "0.250",
    "Zero distance": "109.36",
  });
  await selectOption("Drag model", "G7");
  await pressButton("Save load");

  await fillFields({ "Target distance": "546.8" });
  await fillSheet(/^Wind:/, { "Wind speed": "8.948" });

  expectQuantities(/^Drop · dial UP: 3\.4 MIL, 34 clicks, 11\.8 MOA/, "67.66 in");
  expectQuantities(/^Windage · RIGHT: 1\.1 MIL, 11 clicks, 3\.6 MOA/, "20.83 in");
  expectQuantities(/^Velocity/, "1862 fps");
  expectQuantities(/^Energy/, "1293 ft·lbf");
  expect(screen.getByLabelText("Flight time 0.72 s")).toBeVisible();
});

it("has drop, windage, velocity and energy in a row of the table", async () => {
  await renderReferenceCase();

  await pressButton("Table");
  await pressSegment("MOA");

  expectQuantities(
    /^Range 546\.8 yd, Drop U 11\.8 MOA, Windage R 3\.6 MOA/,
    "1862 fps",
    "1293 ft·lbf",
  );
});

it("ends the table at 2000 m", async () => {
  await renderReferenceCase();
  await pressButton("Table");

  await fillFields({ "Out to": "2188" });

  expect(screen.getByText(/^Enter a distance .* to 2187\syd\./)).toBeVisible();
});

it("plots the path and the drift", async () => {
  await renderReferenceCase();

  await pressButton("Chart");

  expectQuantities(/^Chart of the path/, "-67.66 in");
  expectQuantities(/^Chart of the drift: .* left/, "20.83 in");
});

it("shows the impact of the solver's inputs on the target", async () => {
  await renderReferenceCase();

  await pressButton("Target");

  expectQuantities(/^From centre .* left$/, "20.83 in");
});

it("has the drift for a speed range and a direction in Wind Effect", async () => {
  await renderReferenceCase();
  await openTab("Tools");
  await pressButton(/^Wind Effect/);

  await fillFields({ "Speed from": "4", "Up to": "20" });
  await fillSheet(/^From 3 o'clock/, { "Wind direction": "270" });
  await pressSegment("in");

  // Lag drift is proportional to the wind, and is 20.83 in at 8.948 mph.
  expectQuantities(/^546\.8 yd, 16 mph: .* right/, "37.25 in");
});

import { fillFields, pressButton, selectOption } from "../actions";
import { renderApp } from "../renderApp";

const RELATIVE_TOLERANCE = 0.01;

/**
 * The load and wind of the specification's acceptance checks, in each unit system. At 500 m
 * py-ballisticcalc gives 1718.5 mm of drop, 529.2 mm of drift, 567.5 m/s, 1753 J and 0.72 s. Its
 * dry air is 0.3% denser than the solver's initial air.
 */
const REFERENCE_CASES = {
  metric: { sightHeight: "40", velocity: "850", zero: "100", target: "500", wind: "4" },
  imperial: {
    sightHeight: "1.575",
    velocity: "2788.7",
    zero: "109.36",
    target: "546.8",
    wind: "8.948",
  },
};

/** From an empty state, saves a rifle with the default clicks, which opens the load editor. */
const addRifle = async (name, sightHeight) => {
  await pressButton("Add rifle");
  await fillFields({ Name: name, "Sight height": sightHeight });
  await pressButton("Save and add a load");
};

/** A fresh install, in which the default click is 0.1 MIL, and then `addRifle`. */
export const installWithRifle = async (unitSystem, sightHeight) => {
  const view = await renderApp({
    addRecords: (database) => database.updatePreferences({ unitSystem }),
  });
  await addRifle("Match rifle", sightHeight);
  return view;
};

export const fillReferenceLoad = async (unitSystem) => {
  const { sightHeight, velocity, zero } = REFERENCE_CASES[unitSystem];
  const view = await installWithRifle(unitSystem, sightHeight);
  await fillFields({
    Weight: "168",
    Name: "168 gr",
    "Muzzle velocity": velocity,
    "Ballistic coefficient": "0.250",
    "Zero distance": zero,
  });
  await selectOption("Drag model", "G7");
  return view;
};

export const fillSheet = async (buttonName, textsByLabel) => {
  await pressButton(buttonName);
  await fillFields(textsByLabel);
  await pressButton("Done");
};

/** From a fresh install to Solver home, with the reference load, distance and wind. */
export const solveReferenceCase = async (unitSystem) => {
  const { target, wind } = REFERENCE_CASES[unitSystem];
  await fillReferenceLoad(unitSystem);
  await pressButton("Save load");
  await fillFields({ "Target distance": target });
  await fillSheet(/^Wind:/, { "Wind speed": wind });
};

/** Asserts that the label of `element` has each quantity, such as "39.0 cm", to within 1%. */
export const expectQuantities = (element, expectedQuantities) => {
  const label = element.props["aria-label"] ?? element.props.accessibilityLabel;
  for (const quantity of expectedQuantities) {
    const [expectedText, unit] = quantity.split(" ");
    const [, text] = label.match(new RegExp(`(-?[\\d.]+) ${unit}(?:,| |$)`)) ?? [];
    expect(Math.abs(text / expectedText - 1)).toBeLessThan(RELATIVE_TOLERANCE);
  }
};

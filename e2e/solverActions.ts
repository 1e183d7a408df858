import { fillFields, pressButton } from "./actions";
import { expect } from "./fixtures";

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
export const addRifle = async (page, name, sightHeight) => {
  await pressButton(page, "Add rifle");
  await fillFields(page, { Name: name, "Sight height": sightHeight });
  await pressButton(page, "Save and add a load");
};

/** A fresh install, in which the default click is 0.1 MIL, and then `addRifle`. */
export const installWithRifle = async (page, unitSystem, sightHeight) => {
  await page.goto(`/?units=${unitSystem}`);
  await addRifle(page, "Match rifle", sightHeight);
};

export const fillReferenceLoad = async (page, unitSystem) => {
  const { sightHeight, velocity, zero } = REFERENCE_CASES[unitSystem];
  await installWithRifle(page, unitSystem, sightHeight);
  await fillFields(page, {
    Weight: "168",
    Name: "168 gr",
    "Muzzle velocity": velocity,
    "Ballistic coefficient": "0.250",
    "Zero distance": zero,
  });
};

export const fillSheet = async (page, buttonName, textsByLabel) => {
  await pressButton(page, buttonName);
  await fillFields(page, textsByLabel);
  await pressButton(page, "Done");
};

/** From a fresh install to Solver home, with the reference load, distance and wind. */
export const solveReferenceCase = async (page, unitSystem) => {
  const { target, wind } = REFERENCE_CASES[unitSystem];
  await fillReferenceLoad(page, unitSystem);
  await pressButton(page, "Save load");
  await fillFields(page, { "Target distance": target });
  await fillSheet(page, /^Wind:/, { "Wind speed": wind });
};

/** Asserts that the label of `locator` has each quantity, such as "39.0 cm", to within 1%. */
export const expectQuantities = (locator, expectedQuantities) =>
  expect(async () => {
    const label = await locator.getAttribute("aria-label");
    for (const quantity of expectedQuantities) {
      const [expectedText, unit] = quantity.split(" ");
      const [, text] = label.match(new RegExp(`(-?[\\d.]+) ${unit}(?:,| |$)`)) ?? [];
      expect(Math.abs(text / expectedText - 1), `${quantity} in "${label}"`).toBeLessThan(
        RELATIVE_TOLERANCE,
      );
    }
  }).toPass({ timeout: 15_000 });

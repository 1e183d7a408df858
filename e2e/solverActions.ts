import { fillFields, pressButton, selectOption } from "./actions";

/** From an empty state, saves a rifle with the default clicks, which opens the load editor. */
export const addRifle = async (page, name, sightHeight) => {
  await pressButton(page, "Add rifle");
  await fillFields(page, { Name: name, "Sight height": sightHeight });
  await pressButton(page, "Save and add a load");
};

const fillSheet = async (page, buttonName, textsByLabel) => {
  await pressButton(page, buttonName);
  await fillFields(page, textsByLabel);
  await pressButton(page, "Done");
};

/**
 * From a fresh install to Solver home, with the load and wind of the acceptance checks. At 500 m
 * py-ballisticcalc gives 1718.5 mm of drop and 529.2 mm of drift.
 */
export const solveReferenceCase = async (page) => {
  await page.goto("/");
  await addRifle(page, "Match rifle", "40");
  await fillFields(page, {
    Weight: "168",
    Name: "168 gr",
    "Muzzle velocity": "850",
    "Ballistic coefficient": "0.250",
    "Zero distance": "100",
  });
  await selectOption(page, "Drag model", "G7");
  await pressButton(page, "Save load");
  await fillFields(page, { "Target distance": "500" });
  await fillSheet(page, /^Wind:/, { "Wind speed": "4" });
};

import { fillFields, pressButton, selectOption } from "./actions";
import { addRifle } from "./solverActions";

/** From the empty Solver, adds a rifle with the load "175 gr". */
export const addRifleWithLoad = async (page, unitSystem, name = "My .308") => {
  const isMetric = unitSystem === "metric";
  await addRifle(page, name, isMetric ? "45" : "1.75");
  await fillFields(page, {
    Weight: "175",
    Name: "175 gr",
    "Muzzle velocity": isMetric ? "800" : "2600",
    "Ballistic coefficient": ".243",
  });
  await selectOption(page, "Drag model", "G7");
  await pressButton(page, "Save load");
};

/** From the session list, fills a session at a new venue without saving it. */
export const startSession = async (page, venueName, roundCount) => {
  await pressButton(page, "Log a session");
  await pressButton(page, "Add a new venue");
  await fillFields(page, { "New venue": venueName, "Rounds fired": String(roundCount) });
};

import { openTab, pressButton } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("units", { region: "uk" }, async (page, capture) => {
  await capture("units-first-run");
  await pressButton(page, /^Units/);
  await capture("units-sheet");
  await pressButton(page, "Done");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
  await capture("units-settings");
});

import { fillFields, pressButton, pressButtons, scrollToHeading } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("barrel", { data: "sample" }, async (page, capture) => {
  await pressButtons(page, /^Selected load/, "All rifles", /^Match rifle/);
  await scrollToHeading(page, "Loads");
  await capture("barrel-on-rifle");
  await pressButton(page, /^Round count/);
  await capture("barrel");
  await scrollToHeading(page, "History");
  await capture("barrel-history");
  await pressButton(page, /Copper solvent/);
  await capture("barrel-cleaning-editor");
  await pressButtons(page, "Back", /^Barrel 1/);
  await capture("barrel-replaced");
  await pressButtons(page, "Back", "New barrel");
  await fillFields(page, { "Starting count": "2.5" });
  await pressButton(page, "Save barrel");
  await capture("barrel-editor-invalid");
  await fillFields(page, { "Starting count": "" });
  await pressButtons(page, "Save barrel", "Back", "Duplicate");
  await capture("barrel-on-rifle-empty");
  await pressButton(page, /^Round count/);
  await capture("barrel-empty");
});

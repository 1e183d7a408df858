import { createRifleFile } from "../../test/factories/rifleFile";
import {
  fillFields,
  getButton,
  getField,
  pressButton,
  pressButtons,
  scrollToHeading,
  selectOption,
} from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

const chooseFile = async (page, content) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose file"),
  ]);
  await chooser.setFiles({
    name: "load.boreline.json",
    mimeType: "application/json",
    buffer: Buffer.from(JSON.stringify(content)),
  });
};

defineScreenshots("recipe", { data: "sample" }, async (page, capture) => {
  await pressButtons(page, /^Selected load/, "All rifles");
  await capture("recipe-search-empty");
  await fillFields(page, { "Search loads": "n550" });
  await capture("recipe-search-no-match");
  await fillFields(page, { "Search loads": "175" });
  await capture("recipe-search");
  await pressButton(page, /^175 gr match/);
  await capture("recipe-load-measured");
  await pressButtons(page, "Back", /^Long-range handload/);
  await capture("recipe-load");
  await scrollToHeading(page, "History");
  await capture("recipe-load-history");
  await getButton(page, "Delete load").scrollIntoViewIfNeeded();
  await capture("recipe-load-actions");
  await pressButton(page, "Box label");
  await capture("recipe-box-label");
  await pressButtons(page, "Back", "Edit load");
  await scrollToTop(getButton(page, "Recipe"));
  await capture("recipe-editor");
  await getField(page, "Your notes").scrollIntoViewIfNeeded();
  await capture("recipe-editor-lengths");
  await fillFields(page, { Charge: "43" });
  await pressButton(page, "Save load");
  await capture("recipe-editor-limit");
  await pressButton(page, "Save anyway");
  await scrollToHeading(page, "Recipe");
  await capture("recipe-load-limit");
});

defineScreenshots("rifle file", { data: "sample" }, async (page, capture) => {
  await pressButtons(page, /^Selected load/, "All rifles", /^Match rifle/, "Share rifle");
  await page.getByRole("switch", { name: "Include the recipe" }).click();
  await capture("rifle-file-share");
  await pressButtons(page, "Back", "Back", "Import a rifle or load");
  await capture("rifle-file-import");
  await chooseFile(page, {});
  await capture("rifle-file-refused");
  await chooseFile(page, createRifleFile());
  await capture("rifle-file-preview");
  await selectOption(page, "Add to", "Match rifle .308");
  await scrollToHeading(page, "Loads");
  await capture("rifle-file-preview-loads");
  await pressButton(page, "Add load");
  await capture("rifle-file-added");
  await pressButton(page, "Use in the Solver");
  await capture("rifle-file-solver");
});

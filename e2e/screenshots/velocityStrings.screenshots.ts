import { createFitFile } from "../../test/factories/fitFile";
import {
  fillFields,
  getVisibleByText,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
  scrollToHeading,
} from "../actions";
import { chooseChronographFile } from "../chronographActions";
import { defineScreenshots } from "./defineScreenshots";

const openStrings = async (page) => {
  await openTab(page, "Load Dev");
  await pressSegment(page, "Strings");
};

const createFitUpload = (name, velocitiesMps) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(createFitFile(velocitiesMps)),
});

defineScreenshots("velocity string", { data: "sample" }, async (page, capture) => {
  await openStrings(page);
  await capture("string-list");
  await pressButton(page, /^175 gr match, 843\.9/);
  await capture("string-detail");
  await scrollToHeading(page, "Temperature");
  await pressButton(page, /^Shot 8,/);
  await capture("string-readings");
  await pressButton(page, /per °C/);
  await capture("string-use-both");
  await pressButton(page, "Use both");
  await getVisibleByText(page, /^Set from this string/).scrollIntoViewIfNeeded();
  await capture("string-in-use");
  await pressButtons(page, "Back", /^8\.44 gr domed/);
  await capture("string-pellet");
});

defineScreenshots("velocity string editor", { data: "sample" }, async (page, capture) => {
  await openStrings(page);
  await pressButton(page, "New string");
  await capture("string-editor-empty");
  await fillFields(page, { "Shot 1": "845.3 841.6 844.9 484.5 846.1 845.1" });
  await pressButton(page, "Add reading");
  await fillFields(page, { "Shot 7": "8451" });
  await pressButton(page, "Add reading");
  await capture("string-editor-invalid");
  await fillFields(page, { "Shot 7": "845.1" });
  await pressButton(page, /^Shot 4,/);
  await capture("string-editor-correct");

  await pressButtons(page, "Back", "Discard", "Import");
  await capture("string-import-file");
  await chooseChronographFile(page, [
    createFitUpload("05-12-2026_10-16-00.fit", [845.312, 841.6, null, 844.9]),
    createFitUpload("05-12-2026_10-40-00.fit", [846.1]),
    createFitUpload("05-12-2026_11-02-00.fit", []),
  ]);
  await page.getByRole("checkbox", { name: /10-40/ }).click();
  await capture("string-import-series");
  await pressButtons(page, "All", "Preview");
  await capture("string-import-preview");

  await fillFields(page, { "Shot 5": "84.5" });
  await pressButton(page, "Save string");
  await capture("string-suspect");
  await pressButton(page, "Use as muzzle velocity");
  await capture("string-suspect-question");
});

defineScreenshots("no velocity strings", {}, async (page, capture) => {
  await openTab(page, "Load Dev");
  await capture("string-tests-empty");
  await pressSegment(page, "Strings");
  await capture("string-list-empty");
  await pressButton(page, "New string");
  await capture("string-editor-no-rifle");
});

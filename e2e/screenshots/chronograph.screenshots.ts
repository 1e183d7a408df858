import { range } from "d3-array";

import { getButton, openTab, pressButton, pressSegment, scrollToHeading } from "../actions";
import { chooseChronographFile, createLogFile, createPlainListFile } from "../chronographActions";
import { defineScreenshots } from "./defineScreenshots";

const SERIES_PER_CHARGE = range(7).map((index) =>
  [2581, 2594, 2588].map((velocity) => velocity + 19 * index),
);

defineScreenshots("chronograph import", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder B/);
  await pressButton(page, "Resume recording");
  await pressButton(page, "Import chronograph");
  await capture("chronograph-file");
  await chooseChronographFile(page, createPlainListFile(["Date,Venue", "9 Jan,Bisley"]));
  await capture("chronograph-file-refused");

  await chooseChronographFile(page, createPlainListFile([771, 786, 0, 412, 804, 808, 814, 819]));
  await capture("chronograph-unit");
  await pressSegment(page, "m/s");
  await pressButton(page, "Preview");
  await capture("chronograph-preview-warnings");
  await getButton(page, "Mark missed").scrollIntoViewIfNeeded();
  await capture("chronograph-preview-suspects");
  await pressButton(page, "Drop reading 1");
  await pressButton(page, "Insert a missed shot before reading 5");
  await scrollToHeading(page, "Readings");
  await capture("chronograph-preview-edited");

  await pressButton(page, /^velocities\.csv/);
  await pressButton(page, "Discard");
  await pressButton(page, /Choose another file/);
  await chooseChronographFile(page, createLogFile(SERIES_PER_CHARGE));
  await page.getByRole("checkbox", { name: /^Series 1/ }).click();
  await capture("chronograph-series");
  await pressButton(page, "All");
  await pressButton(page, "Preview");
  await capture("chronograph-preview-series");
  await pressButton(page, "Import 21 velocities");
  await capture("chronograph-replace");
  await pressButton(page, "Replace");
  await capture("chronograph-finish");
});

defineScreenshots("tested charge", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await scrollToHeading(page, "What the numbers prove");
  await capture("tested-charge-intervals");
  await pressButton(page, /^Charge 41\.6 gr/);
  await capture("tested-charge-sheet");
  await pressButton(page, "Use this charge");
  await capture("tested-charge-editor");
  await pressButton(page, "Save load");
  await capture("tested-charge-editor-no-zero");
  await pressButton(page, /^Zero as shot in the test/);
  await pressButton(page, "Save load");
  await capture("tested-charge-saved");
});

import { range } from "d3-array";

import {
  fillFields,
  getButton,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
  scrollToHeading,
} from "../actions";
import { chooseChronographFile, createLogFile } from "../chronographActions";
import { tapTarget } from "../loadDevelopmentActions";
import { defineScreenshots } from "./defineScreenshots";

const LONG_POWDER_NAME = "A slow double-base extruded powder from the second 2026 lot";

defineScreenshots("load development first run", {}, async (page, capture) => {
  await openTab(page, "Load Dev");
  await capture("load-plan-none");
  await pressButton(page, "New test");
  await capture("load-plan-no-rifle");
});

defineScreenshots("load development planning", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await capture("load-plan-list");
  await pressButton(page, "New test");
  await capture("load-plan-blank");
  await pressSegment(page, "OCW");
  await fillFields(page, {
    Powder: LONG_POWDER_NAME,
    "Start charge": "41",
    Step: "0.3",
    Charges: "7",
    "Shots per charge": "5",
    "Maximum charge from your manual": "42.2",
  });
  await scrollToHeading(page, "To load");
  await capture("load-plan-over-maximum");
  await fillFields(page, { Charges: "5" });
  await pressButton(page, "Save plan");
  await capture("load-plan-overview");
  await pressButton(page, "Start recording");
  await pressButton(page, "Shot 1 velocity unit: m/s");
  await fillFields(page, { "Shot 1 velocity": "2651.4", "Shot 2 velocity": "26555" });
  await capture("load-recording-invalid");
  await pressButton(page, "Save charge");
  await capture("load-recording-incomplete");
  await pressButton(page, "Cancel");
  await page.getByRole("switch", { name: "Pressure signs" }).click();
  await capture("load-recording-pressure");
  await pressButton(page, "Stop here");
  await capture("load-recording-stop");
  await pressButton(page, "End test");
  await pressButton(page, "No");
  await capture("load-result-no-node");
});

defineScreenshots(
  "load development recording",
  { data: "sample", camera: "denied" },
  async (page, capture) => {
    await openTab(page, "Load Dev");
    await pressButton(page, /^OCW · Powder B/);
    await capture("load-recording-overview");
    await pressButton(page, "Resume recording");
    await capture("load-recording");
    await page.getByRole("switch", { name: "Called flyer" }).click();
    await scrollToHeading(page, "Impacts");
    await capture("load-recording-flyer");
    await pressButton(page, "Save charge");
    await capture("load-recording-photo-prompt");
    await pressButton(page, "Yes");
    await capture("load-recording-camera-denied");
    await pressButton(page, "Not now");
    await tapTarget(page, 20, -30);
    await capture("load-recording-next");
  },
);

defineScreenshots(
  "load development OCW result",
  { data: "sample", print: "fail" },
  async (page, capture) => {
    await openTab(page, "Load Dev");
    await pressButton(page, /^OCW · Powder A/);
    await capture("load-result-ocw");
    await scrollToHeading(page, "Charges");
    await capture("load-result-ocw-table");
    await pressButton(page, /^Charge 41\.0 gr/);
    await capture("load-result-ocw-charge");
    await pressButton(page, "Done");
    await scrollToHeading(page, "Photos");
    await capture("load-result-ocw-photos");
    await pressButton(page, "View photo 1");
    await capture("load-result-photo-viewer");
    await pressButton(page, "Back");
    await pressButton(page, "Export PDF");
    await capture("load-result-export-failed");
  },
);

defineScreenshots("load development Ladder result", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^Ladder · Powder A/);
  await capture("load-result-ladder");
  await scrollToHeading(page, "Charges");
  await capture("load-result-ladder-table");
  await pressButton(page, /^Charge 42\.8 gr/);
  await capture("load-result-ladder-pressure-charge");
  await pressButton(page, "Done");
  await scrollToHeading(page, "Target");
  await capture("load-result-ladder-target");
  await pressButton(page, "Correct details");
  await capture("load-correct-details");
  await pressButton(page, "Shots and photos of charge 6");
  await capture("load-correct-shots");
  await pressButton(page, "Done");
  await scrollToHeading(page, "Photos");
  await capture("load-correct-photos");
  await fillFields(page, { "Charge 8": "47.2" });
  await capture("load-correct-excess");
  await pressButton(page, "Save details");
  await capture("load-correct-excess-question");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await capture("load-correct-discard");
  await pressButton(page, "Discard");
  await pressButton(page, "Plan OCW from Ladder");
  await capture("load-plan-from-ladder");
  await fillFields(page, { Charges: "5" });
  await pressButton(page, "Save plan");
  await scrollToHeading(page, "To load");
  await capture("load-plan-over-pressure");
});

defineScreenshots("load development deleted test", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButtons(page, /^Ladder · Powder A/, "Delete test");
  await capture("load-delete-test");

  await pressButtons(page, "Delete", "New test");
  await pressSegment(page, "Powder A");
  await getButton(page, "Remove the limit of 42.8 gr").scrollIntoViewIfNeeded();
  await capture("load-plan-retained-limit");
  await pressButton(page, "Remove the limit of 42.8 gr");
  await capture("load-plan-remove-limit");
  await pressButton(page, "Cancel");

  await fillFields(page, { "Start charge": "41", Step: "0.3", Charges: "5" });
  await pressButton(page, "Save plan");
  await scrollToHeading(page, "To load");
  await capture("load-plan-ladder");

  await pressButton(page, "Start recording");
  for (const velocity of ["790", "797", "80"]) {
    await fillFields(page, { "Shot 1 velocity": velocity });
    await pressButton(page, "Save charge");
  }
  await capture("load-recording-suspect");
  await pressButtons(page, "Cancel", "Back");
  await scrollToHeading(page, "Shots");
  await capture("load-recording-ladder-overview");
});

defineScreenshots(
  "load development imperial",
  { data: "sample", units: "imperial" },
  async (page, capture) => {
    await openTab(page, "Load Dev");
    await pressButton(page, /^OCW · Powder A/);
    await scrollToHeading(page, "Groups");
    await capture("load-imperial-chart");
    await scrollToHeading(page, "Charges");
    await capture("load-imperial-table");
    await scrollToHeading(page, "What the numbers prove");
    await capture("load-imperial-intervals");
    await pressButton(page, /^Charge 41\.0 gr/);
    await capture("load-imperial-charge");
    await pressButton(page, "Done");
    await pressButton(page, "Correct details");
    await pressButton(page, "Measure on photo");
    await pressButton(page, /^Use photo 1/);
    await capture("load-imperial-measure");
  },
);

defineScreenshots(
  "load development largest values",
  { data: "sample", units: "imperial" },
  async (page, capture) => {
    await openTab(page, "Load Dev");
    await pressButton(page, "New test");
    await fillFields(page, {
      Powder: LONG_POWDER_NAME,
      "Distance shot": "1000",
      "Start charge": "100.25",
      Step: "0.25",
      Charges: "20",
      "Shots per charge": "5",
    });
    await pressButton(page, "Save plan");
    await pressButton(page, "Start recording");
    for (const chargeIndex of range(3)) {
      for (const shotIndex of range(5)) {
        const velocityFps = 2951.5 + 20 * chargeIndex + 27 * shotIndex;
        await fillFields(page, { [`Shot ${shotIndex + 1} velocity`]: String(velocityFps) });
      }
      if (chargeIndex === 0) await capture("load-largest-velocities");
      await tapTarget(page, -100, 80 - 60 * chargeIndex);
      await tapTarget(page, -10, 50 - 60 * chargeIndex);
      await pressButton(page, "Save charge");
    }
    await pressButton(page, "Previous charge");
    await getButton(page, "Undo").scrollIntoViewIfNeeded();
    await capture("load-largest-figures");
    await pressButton(page, "Back");
    await getButton(page, /^Charge 100\.75 gr/).scrollIntoViewIfNeeded();
    await capture("load-largest-overview");
    await pressButton(page, "Resume recording");
    await pressButton(page, "Stop here");
    await capture("load-largest-stop");
    await pressButton(page, "End test");
    await pressButton(page, "No");
    await capture("load-largest-result");
    await scrollToHeading(page, "Charges");
    await capture("load-largest-table");
    await scrollToHeading(page, "What the numbers prove");
    await capture("load-largest-intervals");
    await pressButton(page, "Correct details");
    await scrollToHeading(page, "Charges");
    await capture("load-largest-correct-details");
    await pressButton(page, "Import chronograph");
    await chooseChronographFile(page, createLogFile([[2951, 2978, 1130, 3005, 3032]]));
    await scrollToHeading(page, "Charges");
    await capture("load-largest-import");
  },
);

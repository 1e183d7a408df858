import { range } from "d3-array";

import {
  fillFields,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
  scrollToHeading,
} from "../actions";
import { tapTarget } from "../loadDevelopmentActions";
import { defineScreenshots } from "./defineScreenshots";

const LONG_VARIANT_NAME = "Large rifle magnum match primers from the second 2026 lot";

defineScreenshots("comparison result", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture("comparison-list");
  await pressButton(page, /^Comparison, /);
  await capture("comparison-result");
  for (const [heading, name] of [
    ["Groups", "groups"],
    ["Velocity SD", "velocity"],
    ["Variants", "tables"],
  ]) {
    await scrollToHeading(page, heading);
    await capture(`comparison-result-${name}`);
  }
  await pressButton(page, "What is proven, Mean radius");
  await scrollToHeading(page, "Groups");
  await capture("comparison-result-findings");

  await pressButton(page, "Correct details");
  await scrollToHeading(page, "Variants");
  await capture("comparison-correct-details");
});

defineScreenshots("comparison without a winner", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, /^Comparison · /);
  await capture("comparison-no-winner");
  await pressButton(page, /^Group of 2\.197/);
  await capture("comparison-variant-sheet");
});

defineScreenshots("comparison planning", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, "New test");
  await pressSegment(page, "Comparison");
  await fillFields(page, { Start: "2.2", Step: "-0.01", Depths: "5" });
  await capture("comparison-plan-depths");
  await pressSegment(page, "Named");
  await pressButton(page, "Add variant");
  await fillFields(page, {
    "Variant 1": LONG_VARIANT_NAME,
    "Variant 2": "Standard",
    "Variant 3": "standard",
  });
  await pressButton(page, "Save plan");
  await scrollToHeading(page, "Variants");
  await capture("comparison-plan-invalid");
  await fillFields(page, { "Variant 3": "Benchrest" });
  await pressButton(page, "Save plan");
  await capture("comparison-overview");
  await pressButton(page, "Start recording");
  for (const index of range(3)) await tapTarget(page, 25 * index - 20, 15 * index ** 2 - 30);
  await capture("comparison-recording");
  await scrollToHeading(page, "Selected shot");
  await capture("comparison-recording-shots");
  await pressButtons(page, "Stop here", "End test", "No");
  await capture("comparison-result-one-group");
});

import { getVisibleByText, pressButton, pressButtons } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const revealText = (page, text) => getVisibleByText(page, text).last().scrollIntoViewIfNeeded();

defineScreenshots("sensors", { data: "sample" }, async (page, capture) => {
  await pressButtons(page, /^Air:/, "Read the barometer");
  await revealText(page, "Estimate from altitude");
  await capture("sensors-barometer");
  await pressButtons(page, "Done", /^Angle:/, "Measure the angle");
  await revealText(page, "Steady");
  await capture("sensors-angle-live");
  await pressButton(page, "Use this angle");
  await capture("sensors-angle-accepted");
  await pressButtons(page, "Done", "All", /^Corrections/, "Use my latitude", "Read the compass");
  await revealText(page, /^Hold the phone flat/);
  await capture("sensors-coriolis");
});

defineScreenshots(
  "sensors denied",
  { data: "sample", barometer: "denied", compass: "denied", location: "timeout" },
  async (page, capture) => {
    await pressButtons(page, /^Air:/, "Read the barometer");
    await revealText(page, "Open Settings");
    await capture("sensors-barometer-denied");
    await pressButtons(page, "Done", "All", /^Corrections/, "Use my latitude", "Read the compass");
    await revealText(page, "Open Settings");
    await capture("sensors-coriolis-denied");
  },
);

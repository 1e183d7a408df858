import { addDays } from "date-fns/addDays";

import { fillFields, openTab, pressButton, pressButtons, pressSegment } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("solver inputs", { data: "sample" }, async (page, capture) => {
  await capture("solver-home");
  await pressButton(page, /^Wind:/);
  await capture("solver-wind");
  await pressButton(page, "Done");
  await pressButton(page, /^Air/);
  await capture("solver-air");
  await fillFields(page, { Altitude: "2000", "Station pressure": "1013" });
  await capture("solver-air-invalid");
  await pressButton(page, "Done");
  await capture("solver-home-invalid");
  await pressButton(page, "Table");
  await capture("solver-table-no-solution");
});

defineScreenshots("solver conditions", { data: "sample" }, async (page, capture) => {
  await pressButton(page, "All");
  await capture("solver-all-tools");
  await pressButton(page, "Done");
  await page.clock.setFixedTime(addDays(await page.evaluate(() => Date.now()), 3));
  await pressButton(page, /^Angle:/);
  await fillFields(page, { "Shot angle": "25" });
  await capture("solver-angle");
  await pressButton(page, "Done");
  await capture("solver-home-chips");
  await pressButton(page, /^Air/);
  await capture("solver-air-old");
  await fillFields(page, { "Station pressure": "747" });
  await capture("solver-air-too-low");
});

defineScreenshots("solver views", { data: "sample" }, async (page, capture) => {
  await pressButton(page, "Table");
  await capture("solver-table");
  await pressSegment(page, "cm");
  await fillFields(page, { Step: "5" });
  await capture("solver-table-invalid");
  await pressButton(page, "Back");
  await pressButton(page, "Chart");
  await capture("solver-chart");
  await pressButton(page, "Back");
  await fillFields(page, { "Target distance": "2000" });
  await pressButton(page, /^Selected load/);
  await capture("solver-load-chooser");
  await pressButton(page, /^Stalking/);
  await capture("solver-home-longest");
  await pressButton(page, /^Selected load/);
  await pressButton(page, /^Field target/);
  await capture("solver-home-out-of-reach");
  await pressButtons(page, "All", /^Reticle/);
  await capture("solver-reticle-out-of-reach");
  await pressButton(page, "Back");
  await pressButton(page, "Help");
  await capture("solver-help");
});

defineScreenshots(
  "solver imperial",
  { data: "sample", units: "imperial" },
  async (page, capture) => {
    await pressButton(page, /^Selected load/);
    await pressButton(page, /^Stalking/);
    await capture("imperial-home");
    await fillFields(page, { "Target distance": "2000" });
    for (const name of ["Chart", "Target"]) {
      await pressButton(page, name);
      await capture(`imperial-${name.toLowerCase()}-longest`);
      await pressButton(page, "Back");
    }
    await pressButton(page, "Table");
    await capture("imperial-table-longest");
    await openTab(page, "Tools");
    await capture("imperial-tools-menu");
    await pressButton(page, /^Wind Effect/);
    await capture("imperial-wind-grid");
  },
);

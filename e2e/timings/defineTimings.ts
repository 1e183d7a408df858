import { min, rollup, sort } from "d3-array";

import { test } from "../fixtures";
import { createTimer } from "./createTimer";
import { installFrameRecorder } from "./frameRecorder";

const PAGE_LOAD_COUNT = 2;
const MAXIMUM_GROWTH_RATIO = 2;

/** The fastest time of each action by name. Other load on the host affects the minimum least. */
const measureActions = async (page, dataSet, visitScreens) => {
  const timings = [];
  const timer = await createTimer(page, (timing) => timings.push(timing));

  for (let loadIndex = 0; loadIndex < PAGE_LOAD_COUNT; loadIndex += 1) {
    await page.goto(`/?data=${dataSet}`);
    await page.getByRole("heading").first().waitFor();
    await visitScreens(page, timer);
  }
  return rollup(
    timings,
    (actionTimings) => Math.round(min(actionTimings, ({ durationMs }) => durationMs)),
    ({ name, repeatIndex }) => `${name} (${repeatIndex === 0 ? "first use" : "repeat"})`,
  );
};

/** Prints the actions of `visitScreens(page, timer)`, slowest first, and marks those that scale badly. */
export const defineTimings = (title, visitScreens) =>
  test(title, async ({ page }) => {
    await page.addInitScript(installFrameRecorder);
    // The sample data would otherwise keep the inputs of the previous page load.
    await page.addInitScript(() => sessionStorage.clear());
    const sampleDurationsMs = await measureActions(page, "sample", visitScreens);
    const largeDurationsMs = await measureActions(page, "large", visitScreens);

    console.table(
      sort(largeDurationsMs, ([, durationMs]) => -durationMs).map(([name, durationMs]) => ({
        [title]: name,
        "sample ms": sampleDurationsMs.get(name),
        "large ms": durationMs,
        "over twice the sample": durationMs > MAXIMUM_GROWTH_RATIO * sampleDurationsMs.get(name),
      })),
    );
  });

import { groups, median, min } from "d3-array";

import { test } from "../fixtures";
import { createTimer } from "./createTimer";
import { installFrameRecorder } from "./frameRecorder";

const PAGE_LOAD_COUNT = 4;

/** The minimum is the figure that other load on the host affects least. */
const formatDurations = (timings) =>
  [min, median]
    .map((aggregate) => Math.round(aggregate(timings, (timing) => timing.durationMs)))
    .join(" / ");

/** Prints the times of the actions in `visitScreens(page, timer)`, for each data set. */
export const defineTimings = (title, visitScreens) => {
  for (const dataSet of ["sample", "large"]) {
    test(`${title} @${dataSet}`, async ({ page }) => {
      const allTimings = [];
      const timer = await createTimer(page, (timing) => allTimings.push(timing));
      await page.addInitScript(installFrameRecorder);
      // The sample data would otherwise keep the inputs of the previous page load.
      await page.addInitScript(() => sessionStorage.clear());

      for (let loadIndex = 0; loadIndex < PAGE_LOAD_COUNT; loadIndex += 1) {
        await page.goto(`/?data=${dataSet}`);
        await page.getByRole("heading").first().waitFor();
        await visitScreens(page, timer);
      }

      console.table(
        groups(allTimings, (timing) => timing.name).map(([name, timings]) => ({
          [`${title}, ${dataSet} data`]: name,
          "first use, min / median ms": formatDurations(
            timings.filter(({ repeatIndex }) => repeatIndex === 0),
          ),
          "repeat, min / median ms": formatDurations(
            timings.filter(({ repeatIndex }) => repeatIndex > 0),
          ),
        })),
      );
    });
  }
};

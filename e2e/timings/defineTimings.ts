import { median } from "d3-array";

import { test } from "../fixtures";

const CPU_THROTTLING_RATE = 4;
const RUN_COUNT = 3;
/** Lets `preloadCollections` finish. `npm run bench -- log` times a list that is not preloaded. */
const PRELOAD_DELAY_MS = 3000;
const QUIET_PERIOD_MS = 350;

/** Runs in the page. Records the last input event, and the end of each frame with a DOM change. */
const installFrameRecorder = () => {
  for (const type of ["click", "input"]) {
    const startRecording = () => (window.timing = { startMs: performance.now(), frameEndsMs: [] });
    window.addEventListener(type, startRecording, { capture: true });
  }

  const recordFrameEnd = () => window.timing?.frameEndsMs.push(performance.now());
  new MutationObserver(() =>
    requestAnimationFrame(() => scheduler.postTask(recordFrameEnd, { priority: "user-blocking" })),
  ).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["value", "aria-checked"],
  });
};

/** Runs in the page. Resolves once the main thread has been idle for a whole quiet period. */
const readTiming = async (quietPeriodMs) => {
  const { startMs, frameEndsMs } = window.timing;
  let frameCount;
  do {
    frameCount = frameEndsMs.length;
    await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    await scheduler.postTask(() => undefined, { priority: "background" });
  } while (frameEndsMs.length > frameCount);
  return { firstMs: frameEndsMs[0] - startMs, lastMs: frameEndsMs.at(-1) - startMs };
};

/**
 * Prints the median times of the actions in `visitScreens(page, measure)`, for each data set.
 * `measure(name, action)` times the last input event of `action` to the first and to the last frame
 * that it changes. Each run reloads the app, so every screen is timed on its first opening.
 */
export const defineTimings = (title, visitScreens) => {
  for (const dataSet of ["sample", "large"]) {
    test(`${title} @${dataSet}`, async ({ page }) => {
      const session = await page.context().newCDPSession(page);
      const setThrottlingRate = (rate) => session.send("Emulation.setCPUThrottlingRate", { rate });
      const timingsByName = {};
      await page.addInitScript(installFrameRecorder);

      for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
        await page.goto(`/?data=${dataSet}`);
        await page.getByRole("heading").first().waitFor();
        await page.waitForTimeout(PRELOAD_DELAY_MS);
        await visitScreens(page, async (name, action) => {
          await page.waitForTimeout(QUIET_PERIOD_MS);
          await setThrottlingRate(CPU_THROTTLING_RATE);
          await action();
          (timingsByName[name] ??= []).push(await page.evaluate(readTiming, QUIET_PERIOD_MS));
          await setThrottlingRate(1);
        });
      }

      console.table(
        Object.entries(timingsByName).map(([name, timings]) => ({
          [`${title}, ${dataSet} data`]: name,
          "first frame ms": Math.round(median(timings, (timing) => timing.firstMs)),
          "last frame ms": Math.round(median(timings, (timing) => timing.lastMs)),
        })),
      );
    });
  }
};

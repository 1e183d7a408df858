import { median } from "d3-array";

import { getButton, getField, getSegment } from "../actions";
import { test } from "../fixtures";
import { installFrameRecorder, readFrameTimes } from "./frameRecorder";

const CPU_THROTTLING_RATE = 4;
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 3);
/** Lets `preloadCollections` finish. `npm run bench -- log` times a list that is not preloaded. */
const PRELOAD_DELAY_MS = 3000;
const QUIET_PERIOD_MS = 250;

/**
 * Each `measure…` function times one input event. What a user does before that event, such as
 * scrolling, touching down or focusing the field, is done and drawn first.
 */
const createTimer = (page, session, timingsByName) => {
  const setThrottlingRate = (rate) => session.send("Emulation.setCPUThrottlingRate", { rate });

  const measureAction = async (name, action) => {
    await page.waitForTimeout(QUIET_PERIOD_MS);
    await setThrottlingRate(CPU_THROTTLING_RATE);
    await action();
    await page.waitForTimeout(QUIET_PERIOD_MS);
    (timingsByName[name] ??= []).push(await page.evaluate(readFrameTimes, QUIET_PERIOD_MS));
    await setThrottlingRate(1);
  };

  const measurePress = async (name, locator) => {
    await locator.hover();
    await page.mouse.down();
    await measureAction(name, () => page.mouse.up());
  };

  return {
    measureAction,
    measurePress,
    measureButton: (name, label) => measurePress(name, getButton(page, label).first()),
    measureSegment: (name, label) => measurePress(name, getSegment(page, label)),
    measureTab: (name, label) => measurePress(name, page.getByRole("tab", { name: label })),
    measureTyping: async (name, label, text) => {
      await getField(page, label).selectText();
      await measureAction(name, () => page.keyboard.insertText(text));
    },
  };
};

/**
 * Prints the median times of the actions in `visitScreens(page, timer)`, for each data set. Each run
 * reloads the app, so every screen is timed on its first opening.
 */
export const defineTimings = (title, visitScreens) => {
  for (const dataSet of ["sample", "large"]) {
    test(`${title} @${dataSet}`, async ({ page }) => {
      const timingsByName = {};
      const timer = createTimer(page, await page.context().newCDPSession(page), timingsByName);
      await page.addInitScript(installFrameRecorder);
      // The sample data would otherwise keep the inputs of the previous run.
      await page.addInitScript(() => sessionStorage.clear());

      for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
        await page.goto(`/?data=${dataSet}`);
        await page.getByRole("heading").first().waitFor();
        await page.waitForTimeout(PRELOAD_DELAY_MS);
        await visitScreens(page, timer);
      }

      console.table(
        Object.entries(timingsByName).map(([name, timings]) => ({
          [`${title}, ${dataSet} data`]: name,
          "first frame ms": Math.round(median(timings, (timing) => timing.firstMs)),
          "complete ms": Math.round(median(timings, (timing) => timing.completeMs)),
        })),
      );
    });
  }
};

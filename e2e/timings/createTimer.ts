import { getField, pressButton } from "../actions";
import { readDurationMs } from "./frameRecorder";

const CPU_THROTTLING_RATE = 4;
const QUIET_PERIOD_MS = 150;
/** The first use, and two repeats. */
const REPEAT_INDEXES = [0, 1, 2];

/**
 * Each function of the timer performs one action three times, and calls `onTiming` for each. What a
 * user does before the timed event, such as touching down or focusing, is done and drawn first.
 */
export const createTimer = async (page, onTiming) => {
  const session = await page.context().newCDPSession(page);
  const setThrottlingRate = (rate) => session.send("Emulation.setCPUThrottlingRate", { rate });

  const timeAction = async (name, prepareEvent, sendEvent) => {
    for (const repeatIndex of REPEAT_INDEXES) {
      await prepareEvent(repeatIndex);
      await page.waitForTimeout(QUIET_PERIOD_MS);
      await setThrottlingRate(CPU_THROTTLING_RATE);
      await sendEvent(repeatIndex);
      await page.waitForTimeout(QUIET_PERIOD_MS);
      const durationMs = await page.evaluate(readDurationMs, QUIET_PERIOD_MS);
      onTiming({ name, repeatIndex, durationMs });
      await setThrottlingRate(1);
    }
  };

  const startTouch = async (locator) => {
    await locator.hover();
    await page.mouse.down();
  };
  const endTouch = () => page.mouse.up();

  return {
    /** Leaves the screen open. */
    timeOpening: (name, locator, closeScreen = () => pressButton(page, "Back")) =>
      timeAction(
        `open: ${name}`,
        async (repeatIndex) => {
          if (repeatIndex > 0) await closeScreen();
          await startTouch(locator);
        },
        endTouch,
      ),
    /** Presses `locators` in rotation. */
    timePresses: (name, ...locators) =>
      timeAction(
        `input: ${name}`,
        (repeatIndex) => startTouch(locators[repeatIndex % locators.length]),
        endTouch,
      ),
    /** Replaces the content of the field with each of the three `texts`. */
    timeTyping: (name, label, texts) =>
      timeAction(
        `input: ${name}`,
        () => getField(page, label).selectText(),
        (repeatIndex) => page.keyboard.insertText(texts[repeatIndex]),
      ),
    timeSelection: (name, locator, labels) =>
      timeAction(
        `input: ${name}`,
        () => locator.focus(),
        (repeatIndex) => locator.selectOption({ label: labels[repeatIndex] }),
      ),
  };
};

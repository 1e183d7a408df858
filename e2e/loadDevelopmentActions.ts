import { readFile } from "node:fs/promises";

import { pressButton, waitForDoubleTapGuard } from "./actions";

export const getTarget = (page) => page.getByRole("img", { name: /^Target with/ });

/** Clicks at the given number of points from the centre of the impact canvas. */
export const tapTarget = async (page, deltaX, deltaY) => {
  const target = getTarget(page);
  await target.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
  const { x, y, width, height } = await target.boundingBox();
  await waitForDoubleTapGuard(page);
  await page.mouse.click(x + width / 2 + deltaX, y + height / 2 + deltaY);
};

/** The preview's printer downloads the report's HTML in place of a PDF. */
export const exportReportHtml = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export PDF"),
  ]);
  return readFile(await download.path(), "utf8");
};

const SWIPE_STEP_COUNT = 20;

/** Moves each of `touches` at once. `startX` is in points from the centre of the impact canvas. */
export const swipeTarget = async (page, touches) => {
  await waitForDoubleTapGuard(page);
  const { x, y, width, height } = await getTarget(page).boundingBox();
  const cdpSession = await page.context().newCDPSession(page);

  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    const progress = step / SWIPE_STEP_COUNT;
    await cdpSession.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: touches.map(({ startX, deltaX, deltaY }) => ({
        x: x + width / 2 + startX + progress * deltaX,
        y: y + height / 2 + progress * deltaY,
      })),
    });
  }
  await cdpSession.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

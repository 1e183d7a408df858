import {
  fillFields,
  getButton,
  getTab,
  openTab,
  pressButton,
  waitForDoubleTapGuard,
} from "./actions";
import { expect, test } from "./fixtures";

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

const openSettings = async (page) => {
  await page.goto("/?data=sample&fontScale=1.3");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
};

/** The centre of the area that both boxes cover. */
const findOverlapCentre = (...boxes) => {
  const [x, y] = [
    ["x", "width"],
    ["y", "height"],
  ].map(([origin, size]) => {
    const start = Math.max(...boxes.map((box) => box[origin]));
    const end = Math.min(...boxes.map((box) => box[origin] + box[size]));
    expect(end, `the boxes overlap on ${origin}`).toBeGreaterThan(start);
    return (start + end) / 2;
  });
  return { x, y };
};

/** Pauses the page's clock, so that the interval does not depend on the speed of the host. */
const tapTwice = async (page, { x, y }, intervalMs) => {
  await waitForDoubleTapGuard(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(intervalMs);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await waitForDoubleTapGuard(page);
};

test.beforeEach(({ page }) => page.clock.install());

for (const { intervalMs, title, expectedHeading } of [
  { intervalMs: 120, title: "leave its dialog open", expectedHeading: "Delete all data?" },
  { intervalMs: 250, title: "leave its dialog open", expectedHeading: "Delete all data?" },
  { intervalMs: 400, title: "confirm its dialog", expectedHeading: "Add a rifle to start" },
]) {
  test(`two taps on Delete all data, ${intervalMs} ms apart, ${title}`, async ({ page }) => {
    await openSettings(page);
    await pressButton(page, "Delete all data");
    const confirmBox = await getButton(page, "Delete all").boundingBox();
    await pressButton(page, "Cancel");
    const openBox = await getButton(page, "Delete all data").boundingBox();

    await tapTwice(page, findOverlapCentre(openBox, confirmBox), intervalMs);

    await expect(page.getByRole("heading", { name: expectedHeading })).toBeVisible();
  });
}

test("a double tap on Save does not reach the tab bar", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "Log");
  const tabBox = await getTab(page, "Tools").boundingBox();
  await pressButton(page, "Log a session");
  await fillFields(page, { "Rounds fired": "20" });
  const saveBox = await getButton(page, "Save session").boundingBox();

  await tapTwice(page, findOverlapCentre(saveBox, tabBox), 250);

  await expect(getTab(page, "Log")).toHaveAttribute("aria-selected", "true");
});

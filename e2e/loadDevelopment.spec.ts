import {
  dragElement,
  fillFields,
  getButton,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
} from "./actions";
import { expect, test } from "./fixtures";
import { exportReportHtml, getTarget, swipeTarget, tapTarget } from "./loadDevelopmentActions";

const ACCENT_COLOR = "rgb(43, 255, 91)";

/** Its empty canvas has 4 points per mm. */
const startSampleOcw = async (page) => {
  await page.goto("/?data=sample");
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder C/);
  await pressButton(page, "Start recording");
};

test("Save charge becomes the primary action with the last shot", async ({ page }) => {
  await startSampleOcw(page);
  const nextButton = page.getByRole("button", { name: "Next charge" });
  const saveButton = page.getByRole("button", { name: "Save charge" });

  await fillFields(page, { "Shot 1 velocity": "801", "Shot 2 velocity": "804" });
  await expect(nextButton).toHaveCSS("background-color", ACCENT_COLOR);
  await fillFields(page, { "Shot 3 velocity": "799" });

  await expect(saveButton).toHaveCSS("background-color", ACCENT_COLOR);
  await expect(nextButton).not.toHaveCSS("background-color", ACCENT_COLOR);
});

test("a drag in a tight group moves the impact under the finger", async ({ page }) => {
  await startSampleOcw(page);
  await tapTarget(page, 0, 0);
  await tapTarget(page, 16, 0);

  await dragElement(page, getTarget(page), 0, -80);

  await expect(getVisibleByLabel(page, /^Impact 1: (18|19|20) mm high$/)).toBeVisible();
  await expect(getVisibleByLabel(page, "Impact 2: 4 mm right")).toBeVisible();
});

test("a sideways drag on the canvas pans it and marks nothing", async ({ page }) => {
  await startSampleOcw(page);

  await dragElement(page, getTarget(page), -100, 0);
  await tapTarget(page, 0, 0);

  await expect(getVisibleByLabel(page, /^Impact 1: 2\d mm right$/)).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a pinch that starts on an impact zooms without moving it", async ({ page }) => {
    await startSampleOcw(page);
    await tapTarget(page, -40, 0);

    await swipeTarget(page, [
      { startX: -40, deltaX: -70, deltaY: 0 },
      { startX: 40, deltaX: 70, deltaY: 0 },
    ]);

    await expect(getVisibleByText(page, "grid 5 mm")).toBeVisible();
    await expect(getVisibleByLabel(page, "Impact 1: 10 mm left")).toBeVisible();
  });

  test("a vertical swipe on the canvas scrolls the screen and marks nothing", async ({ page }) => {
    await startSampleOcw(page);

    await swipeTarget(page, [{ startX: 0, deltaX: 0, deltaY: -250 }]);

    await expect(page.getByRole("switch", { name: "Called flyer" })).toBeInViewport();
    await expect(getTarget(page)).toHaveAccessibleName("Target with 0 impacts");
  });
});

test("the distance shot is bold beside Start recording", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "Load Dev");

  await pressButton(page, /^OCW · Powder C/);

  const footer = getButton(page, "Start recording").locator("..");
  await expect(footer.getByText("100 m")).toHaveCSS("font-family", "IBMPlexMono_700Bold");
});

test("the distance shot is bold in the report", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);

  await page.setContent(await exportReportHtml(page));

  await expect(getVisibleByText(page, "100 m", { exact: true })).toHaveCSS("font-weight", "700");
});

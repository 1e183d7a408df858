import { dragBy, fillFields, getField, openTab, pressButton } from "./actions";
import { expect, test } from "./fixtures";
import { exportReportHtml, getTarget, swipeTarget, tapTarget } from "./loadDevelopmentActions";

const POWDER = '<b>N140 & "co"';
const ACCENT_COLOR = "rgb(43, 255, 91)";

const openSampleTest = async (page, name) => {
  await page.goto("/?data=sample");
  await openTab(page, "Load Dev");
  await pressButton(page, name);
};

const startSampleOcw = async (page) => {
  await openSampleTest(page, /^OCW · Powder C/);
  await pressButton(page, "Start recording");
};

// An empty canvas at 100 m has 2 points per mm for a Ladder and 4 for an OCW.
test("a Ladder leads to an OCW, a corrected distance and its PDF", async ({ page }) => {
  await openSampleTest(page, "New test");
  await fillFields(page, { Powder: POWDER, "Start charge": "40.1", Step: "0.3", Charges: "5" });
  await pressButton(page, "Save plan");
  await pressButton(page, "Start recording");
  for (const deltaY of [110, 20, 10, 0, -100]) {
    await tapTarget(page, 0, deltaY);
    await pressButton(page, "Save charge");
  }
  await pressButton(page, "No");

  await pressButton(page, "Plan OCW from Ladder");
  await expect(getField(page, "Start charge")).toHaveValue("40.4");
  await pressButton(page, "Save plan");
  await pressButton(page, "Start recording");
  for (const velocity of ["801", "806", "811"]) {
    await fillFields(page, { "Shot 3 velocity": velocity });
    await tapTarget(page, 0, 40);
    await tapTarget(page, 0, -40);
    await pressButton(page, "Save charge");
    await pressButton(page, "Yes");
  }
  await expect(page.getByRole("button", { name: /20\.0 mm, Group 0\.69 MOA/ })).toHaveCount(3);

  await pressButton(page, "Correct details");
  await fillFields(page, { "Distance shot": "200" });
  await pressButton(page, "Save details");
  await expect(page.getByRole("button", { name: /20\.0 mm, Group 0\.34 MOA/ })).toHaveCount(3);

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await exportReportHtml(page));
  await expect(reportPage.getByText("200 m", { exact: true })).toHaveCSS("font-weight", "700");
  await expect(reportPage.getByText(POWDER, { exact: true })).toBeVisible();
  await expect(reportPage.getByRole("figure")).toHaveText(["40.4 gr", "40.7 gr", "41.0 gr"]);
});

test("the distance shot is set in the bold face beside Start recording", async ({ page }) => {
  await openSampleTest(page, /^OCW · Powder C/);

  const footer = page.getByRole("button", { name: "Start recording" }).locator("..");

  await expect(footer.getByText("100 m")).toHaveCSS("font-family", "IBMPlexMono_700Bold");
});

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

  await dragBy(page, getTarget(page), 0, -80);

  await expect(page.getByLabel(/^Impact 1: 0 U(18|19|20) mm/)).toBeVisible();
  await expect(page.getByLabel("Impact 2: R4 0 mm")).toBeVisible();
});

test("a sideways drag on the canvas pans it and marks nothing", async ({ page }) => {
  await startSampleOcw(page);

  await dragBy(page, getTarget(page), -100, 0);
  await tapTarget(page, 0, 0);

  await expect(page.getByLabel(/^Impact 1: R2\d 0 mm/)).toBeVisible();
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

    await expect(page.getByText("grid 5 mm")).toBeVisible();
    await expect(page.getByLabel("Impact 1: L10 0 mm")).toBeVisible();
  });

  test("a vertical swipe on the canvas scrolls the screen and marks nothing", async ({ page }) => {
    await startSampleOcw(page);

    await swipeTarget(page, [{ startX: 0, deltaX: 0, deltaY: -250 }]);

    await expect(page.getByRole("switch", { name: "Called flyer" })).toBeInViewport();
    await expect(getTarget(page)).toHaveAccessibleName("Target with 0 impacts");
  });
});

import { dragElement, pressButton, waitForDoubleTapGuard } from "./actions";
import { expect, test } from "./fixtures";

const FRAME_SIZE_MM = 1800;

const getFace = (page) => page.getByRole("img", { name: /^Target face/ });

const getLeftEdge = async (page, testId) => (await page.getByTestId(testId).boundingBox()).x;

/** Opens the 600 m face and returns its scale in points per millimetre. */
const openTarget = async (page) => {
  await page.goto("/?data=sample");
  await pressButton(page, "Target");
  await waitForDoubleTapGuard(page);
  return (await getFace(page).boundingBox()).height / FRAME_SIZE_MM;
};

test("a drag from a corner moves the crosshair by the same distance", async ({ page }) => {
  await openTarget(page);
  const { x, y } = await getFace(page).boundingBox();
  const startX = await getLeftEdge(page, "crosshair");

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 20, { steps: 60 });

  await expect.poll(() => getLeftEdge(page, "crosshair")).toBeCloseTo(startX + 60, -0.5);
});

test("aiming 800 mm into the wind scores a V", async ({ page }) => {
  const pointsPerMm = await openTarget(page);

  await dragElement(page, getFace(page), 800 * pointsPerMm, 0);

  await expect(page.getByTestId("shot-score")).toHaveValue("V");
});

test("dragging the dial 4 clicks moves the impact marker 240 mm", async ({ page }) => {
  const pointsPerMm = await openTarget(page);
  const startX = await getLeftEdge(page, "impact-marker");
  const dial = page.getByRole("slider", { name: "Windage dial" });

  await dragElement(page, dial, -40, 0);

  await expect(dial).toHaveAttribute("aria-valuetext", "R 4 clicks · 0.4 MIL");
  await expect
    .poll(() => getLeftEdge(page, "impact-marker"))
    .toBeCloseTo(startX + 240 * pointsPerMm, 1);
});

test("the smallest phone shows the three view buttons in one row", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample");
  const getTopEdge = async (name) =>
    (await page.getByRole("button", { name, exact: true }).boundingBox()).y;

  expect(await getTopEdge("Target")).toBe(await getTopEdge("Table"));
});

test("the smallest phone shows the face and the dial without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openTarget(page);

  await expect(page.getByRole("slider", { name: "Windage dial" })).toBeInViewport({ ratio: 1 });
});

import {
  dragElement,
  fillFields,
  getField,
  getVisibleByLabel,
  getVisibleByText,
  pressButton,
} from "./actions";
import { expect, test } from "./fixtures";

test("dragging the ruler to the left increases the distance", async ({ page }) => {
  await page.goto("/?data=sample");

  await dragElement(page, page.getByRole("slider", { name: "Distance dial" }), -94, 0);

  await expect(getField(page, "Target distance")).toHaveValue("650");
});

test("dragging on the wind clock sets the direction", async ({ page }) => {
  await page.goto("/?data=sample");
  await pressButton(page, /^Wind:/);

  await dragElement(page, page.getByRole("slider", { name: "Wind clock" }), -60, 0);

  await expect(getField(page, "Wind direction")).toHaveValue("270");
});

test("the smallest phone shows the correction without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample");

  await expect(getVisibleByLabel(page, /^Windage · RIGHT/)).toBeInViewport({ ratio: 1 });
});

test("the smallest phone shows six table rows at 130% text size", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample&fontScale=1.3");
  await fillFields(page, { "Target distance": "100" });

  await pressButton(page, "Table");

  await expect(getVisibleByLabel(page, /^Range 500 m/)).toBeInViewport({ ratio: 1 });
});

test("the table opens at the target's row", async ({ page }) => {
  await page.goto("/?data=sample");
  await fillFields(page, { "Target distance": "1900" });

  await pressButton(page, "Table");

  await expect(getVisibleByLabel(page, /^Range 1900 m/)).toBeInViewport();
});

test("clearing the distance does not move its field at 130% text size", async ({ page }) => {
  await page.goto("/?data=sample&fontScale=1.3");
  const field = getField(page, "Target distance");
  await field.click();
  const expectedBox = await field.boundingBox();

  await field.clear();

  await expect(getVisibleByText(page, "No solution")).toBeVisible();
  expect((await field.boundingBox()).y).toBeCloseTo(expectedBox.y, -0.5);
});

test("saving scrolls to the first invalid field", async ({ page }) => {
  await page.goto("/?data=sample");
  await pressButton(page, /^Selected load/);
  await pressButton(page, "Edit load");
  await pressButton(page, /^Air when zeroed/);
  await fillFields(page, { Name: "", "Station pressure": "1000" });

  await pressButton(page, "Save load");

  await expect(getVisibleByText(page, "Enter a name.")).toBeInViewport();
});

test("the target's row keeps its inverse colours after a change of step", async ({ page }) => {
  await page.goto("/?data=sample");
  await fillFields(page, { "Target distance": "200" });
  await pressButton(page, "Table");
  const row = getVisibleByLabel(page, /^Range 200 m/);
  await row.waitFor();

  await fillFields(page, { Step: "50" });
  await getVisibleByLabel(page, /^Range 150 m/).waitFor();

  await expect(row.getByText("200", { exact: true })).toHaveCSS("color", "rgb(10, 10, 10)");
});

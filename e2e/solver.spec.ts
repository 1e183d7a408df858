import { dragBy, fillFields, getField, pressButton } from "./actions";
import { expect, test } from "./fixtures";

// Berger's calculator gives 3984 mm of drop and 1208 mm of drift at 700 yd (640.08 m) for this load.
test("the first run leads from an empty app to a solution that survives a reload", async ({
  page,
}) => {
  await page.goto("/");
  await pressButton(page, "Add rifle");
  await fillFields(page, { Name: "Match rifle", "Sight height": "44.45" });
  await pressButton(page, "Save and add a load");
  await fillFields(page, {
    Weight: "175",
    Name: "175 gr",
    "Muzzle velocity": "792.48",
    "Ballistic coefficient": ".243",
    "Zero distance": "91.44",
  });
  await pressButton(page, "Save load");
  await fillFields(page, { "Target distance": "640.08" });
  await pressButton(page, /^Wind:/);
  await fillFields(page, { "Wind speed": "4.47" });
  await pressButton(page, "Done");

  await page.reload();

  await expect(page.getByLabel(/^Drop · dial UP: 6\.2 MIL, 62 clicks/)).toBeInViewport();
  await expect(page.getByLabel(/^Windage · RIGHT: 1\.9 MIL, 19 clicks/)).toBeInViewport();
});

test("dragging the ruler to the left increases the distance", async ({ page }) => {
  await page.goto("/?data=sample");

  await dragBy(page, page.getByRole("slider", { name: "Distance dial" }), -94, 0);

  await expect(getField(page, "Target distance")).toHaveValue("650");
});

test("dragging on the wind clock sets the direction", async ({ page }) => {
  await page.goto("/?data=sample");
  await pressButton(page, /^Wind:/);

  await dragBy(page, page.getByRole("slider", { name: "Wind clock" }), -60, 0);

  await expect(getField(page, "Wind direction")).toHaveValue("270");
});

test("the smallest phone shows the correction without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample");

  await expect(page.getByLabel(/^Windage · RIGHT/)).toBeInViewport({ ratio: 1 });
});

test("saving scrolls to the first invalid field", async ({ page }) => {
  await page.goto("/?data=sample");
  await pressButton(page, /^Selected load/);
  await pressButton(page, "Edit load");
  await fillFields(page, { Name: "", "Station pressure": "1000" });

  await pressButton(page, "Save load");

  await expect(page.getByText("Enter a name.")).toBeInViewport();
});

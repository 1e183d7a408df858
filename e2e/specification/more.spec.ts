import { fillFields, getField, openTab, pressButton, selectOption } from "../actions";
import { expect, test } from "../fixtures";

for (const unitSystem of ["metric", "imperial"]) {
  test.describe(`${unitSystem} More tab`, () => {
    test.beforeEach(async ({ page }) => {
      await page.goto(`/?units=${unitSystem}&mail=missing`);
      await openTab(page, "More");
    });

    test("a new rifle starts with the default click value", async ({ page }) => {
      await pressButton(page, /^Settings/);
      await selectOption(page, "Click unit", "MOA");
      await fillFields(page, { "Click value": "0,125" });

      await page.reload();
      await pressButton(page, "Add rifle");

      await expect(getField(page, "Click value")).toHaveValue("0.125");
      await expect(page.getByRole("combobox", { name: "Click unit" })).toHaveValue("MOA");
    });

    test("the guidance is searched and read offline", async ({ page, context }) => {
      await context.setOffline(true);
      await pressButton(page, /^Guidance/);

      await fillFields(page, { "Search the guidance": "what is an OCW?" });
      await pressButton(page, /^The OCW method,/);

      await expect(page.getByRole("heading", { name: "The OCW method" })).toBeVisible();
    });

    test("feedback shows a toast if there is no mail app", async ({ page }) => {
      await pressButton(page, /^Support/);

      await pressButton(page, "Compose feedback");

      await expect(page.getByRole("alert")).toContainText("No mail app");
    });
  });
}

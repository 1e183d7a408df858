import { openTab, pressButton } from "./actions";
import { simulateDataLoss } from "./backupActions";
import { expect, test } from "./fixtures";

test("restores the snapshot after the store is lost", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "More");
  await simulateDataLoss(page);

  await pressButton(page, "Restore");

  await expect(page.getByRole("button", { name: /^Selected load/ })).toBeVisible();
});

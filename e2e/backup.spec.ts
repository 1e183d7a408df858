import { getVisibleByText, openTab, pressButton } from "./actions";
import { chooseBackupFile, simulateDataLoss } from "./backupActions";
import { expect, test } from "./fixtures";

test("restores the snapshot after the store is lost", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "More");
  await simulateDataLoss(page);

  await pressButton(page, "Restore");

  await expect(page.getByRole("button", { name: /^Selected load/ })).toBeVisible();
});

test("shows an import failure on a screen that was scrolled down", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?data=sample");
  await openTab(page, "More");
  await pressButton(page, /^Backup/);
  await getVisibleByText(page, "Venues").evaluate((element) => element.scrollIntoView());

  await chooseBackupFile(page, {
    name: "a.json",
    mimeType: "text/plain",
    buffer: Buffer.from("x"),
  });

  await expect(getVisibleByText(page, "Not imported")).toBeInViewport({ ratio: 1 });
});

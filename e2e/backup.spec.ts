import { openTab, pressButton } from "./actions";
import { chooseBackupFile, exportBackup, openBackup, simulateDataLoss } from "./backupActions";
import { expect, test } from "./fixtures";

/** The export time differs, and storage lists records in no order. */
const normaliseBackup = ({ buffer }) =>
  Object.entries(JSON.parse(buffer.toString()))
    .filter(([key]) => key !== "exportedAt")
    .map(([key, value]) => [
      key,
      Array.isArray(value) ? value.map((element) => JSON.stringify(element)).sort() : value,
    ]);

test("restores everything from an export after all data is deleted", async ({ page }) => {
  await page.goto("/?data=sample");
  await openBackup(page);
  const file = await exportBackup(page);

  await pressButton(page, "Back");
  await pressButton(page, /^Settings/);
  await pressButton(page, "Delete all data");
  await pressButton(page, "Delete all");
  await expect(page.getByText("Add a rifle to start")).toBeVisible();

  await openBackup(page);
  await chooseBackupFile(page, file);
  await pressButton(page, "Import all");
  await expect(page.getByText("Backup imported.")).toBeVisible();

  await page.reload();
  await openBackup(page);
  expect(normaliseBackup(await exportBackup(page))).toEqual(normaliseBackup(file));
});

test("restores the snapshot after the store is lost", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "More");
  await simulateDataLoss(page);

  await pressButton(page, "Restore");

  await expect(page.getByRole("button", { name: /^Selected load/ })).toBeVisible();
});

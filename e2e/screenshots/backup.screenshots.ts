import { getVisibleByText, pressButton } from "../actions";
import { chooseBackupFile, exportBackup, openBackup, simulateDataLoss } from "../backupActions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("backup transfer", { data: "sample" }, async (page, capture) => {
  await openBackup(page);
  await capture("backup-never");
  const file = await exportBackup(page);
  await capture("backup-exported");
  await chooseBackupFile(page, { ...file, buffer: file.buffer.subarray(0, 1000) });
  await capture("backup-failure");
  await chooseBackupFile(page, file);
  await getVisibleByText(page, file.name).waitFor();
  await capture("backup-review");
  await pressButton(page, "Back");
  await pressButton(page, /^Settings/);
  await pressButton(page, "Delete all data");
  await capture("backup-delete-all");
  await pressButton(page, "Cancel");
  await capture("backup-settings");
  await pressButton(page, "Delete all data");
  await pressButton(page, "Delete all");
  await page.reload();
  await openBackup(page);
  await chooseBackupFile(page, file);
  await getVisibleByText(page, file.name).waitFor();
  await capture("backup-review-empty");
});

defineScreenshots("backup progress", { data: "large" }, async (page, capture) => {
  await openBackup(page);
  // Dropping its timers holds the export once the progress bar is past a third.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (...parameters) =>
      document.querySelector("[role=progressbar]")?.ariaValueNow > 33
        ? 0
        : setTimeout(...parameters);
  });
  await pressButton(page, "Export");
  await page.waitForFunction(() => document.querySelector("[role=progressbar]")?.ariaValueNow > 33);
  await capture("backup-progress");
});

defineScreenshots("backup recovery", { data: "sample" }, async (page, capture) => {
  await simulateDataLoss(page);
  await getVisibleByText(page, "Restore your records?").waitFor();
  await capture("backup-restore");
  await pressButton(page, "Don't restore");
  await capture("backup-restore-decline");
  await pressButton(page, "Cancel");
  await pressButton(page, "Restore");
  await page.evaluate(() => sessionStorage.setItem("boreline:records:1/rifles/damaged", "{"));
  await page.reload();
  await page.getByRole("alert").waitFor();
  await capture("backup-unreadable-toast");
  await openBackup(page);
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await capture("backup-unreadable");
});

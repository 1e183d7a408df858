import { getVisibleByText, openTab, pressButton } from "../actions";
import {
  chooseBackupFile,
  exportBackup,
  openBackup,
  simulateDataLoss,
  writeSnapshot,
} from "../backupActions";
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

/** Replaces the stored text of each key that matches `keyPattern`, and reloads. */
const replaceStoredText = async (page, keyPattern, textPattern, replacement) => {
  const appUrl = page.url();
  // Leaving the app updates its snapshot, which would repair the damage.
  await page.goto("/metadata.json");
  await page.evaluate(
    (options) => {
      for (const [key, text] of Object.entries(sessionStorage)) {
        if (options.keyPattern.test(key))
          sessionStorage.setItem(key, text.replace(options.textPattern, options.replacement));
      }
    },
    { keyPattern, textPattern, replacement },
  );
  await page.goto(appUrl);
  await page.getByRole("heading").first().waitFor();
};

defineScreenshots("backup damage", { data: "sample" }, async (page, capture) => {
  await replaceStoredText(
    page,
    /preferences$/,
    /"unexportedSince":"\d+/,
    '"unexportedSince":"2025',
  );
  await openTab(page, /^More/);
  await capture("backup-overdue-menu");
  await pressButton(page, /^Backup/);
  await capture("backup-overdue");
  await writeSnapshot(page);
  await replaceStoredText(page, /1\/rifles\/match-rifle$/, /.+/, "{");
  await capture("backup-repaired");
  await page.addInitScript(() => {
    for (const key of Object.keys(sessionStorage))
      if (key.includes("snapshots")) sessionStorage.removeItem(key);
  });
  await replaceStoredText(page, /1\/(zeros\/|chargeResults\/recorded-ocw_1)/, /.+/, "{");
  await capture("backup-unreadable-zero");
  await openTab(page, "Load Dev");
  await pressButton(page, /^OCW · Powder A/);
  await capture("backup-unreadable-charge");
  await page.evaluate(() =>
    history.replaceState(null, "", location.search.replace(/&theme=\w+/, "")),
  );
  await replaceStoredText(page, /schemaVersion$/, /.+/, "99");
  await capture("backup-newer-data");
});

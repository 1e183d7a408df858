import {
  fillFields,
  getButton,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
} from "./actions";
import { chooseBackupFile, exportBackup, openBackup, readBackupContent } from "./backupActions";
import { expect, test } from "./fixtures";
import { tapTarget } from "./loadDevelopmentActions";
import { addRifleWithLoad, startSession } from "./logActions";
import { solveReferenceCase } from "./solverActions";

// One path through each tab. A reload stands for a force-quit.

test("Solver: a new load gives its solution after a reload", async ({ page }) => {
  await solveReferenceCase(page);

  await page.reload();

  await expect(getVisibleByLabel(page, /^Drop · dial UP: 3\.4 MIL, 34 clicks/)).toBeInViewport();
  await expect(getVisibleByLabel(page, /^Windage · RIGHT: 1\.1 MIL, 11 clicks/)).toBeInViewport();
});

test("Load Dev: a Ladder that is resumed after a reload gives its node", async ({ page }) => {
  const recordCharges = async (deltasY) => {
    for (const deltaY of deltasY) {
      await tapTarget(page, 0, deltaY);
      await pressButton(page, "Save charge");
    }
  };
  await page.goto("/");
  await openTab(page, "Load Dev");
  await pressButton(page, "New test");
  await addRifleWithLoad(page, "metric");
  await fillFields(page, { Powder: "N140", "Distance shot": "300" });
  await fillFields(page, { "Start charge": "40", Step: "0,3", Charges: "5" });
  await pressButton(page, "Save plan");
  await pressButton(page, "Start recording");
  await recordCharges([100, 20]);

  await page.reload();
  await openTab(page, "Load Dev");
  await pressButton(page, /^Ladder.*2 of 5 charges saved/);
  await pressButton(page, "Resume recording");
  await recordCharges([10, 0, -90]);
  await pressButton(page, "Yes");

  await expect(getVisibleByText(page, "40.3–40.9", { exact: true })).toBeInViewport();
});

test("Log: a session keeps every field after a restart", async ({ page }) => {
  await page.goto("/");
  await addRifleWithLoad(page, "metric");
  await openTab(page, "Log");
  await startSession(page, "Moor Range", 30);
  await pressButton(page, /^Date:/);
  await getVisibleByLabel(page, "Pick a date").fill("2020-05-17");
  await pressButton(page, "Done");
  await fillFields(page, { "Distance 1": "300" });
  await pressButton(page, "Add a group");
  await pressButton(page, /^Conditions/);
  await fillFields(page, {
    "Group 1 distance": "100",
    "Group 1 size": "20,0",
    Temperature: "-5",
    Notes: "Cold bore high",
  });
  await pressButton(page, "Take photo");
  await pressButton(page, "Save session");

  await page.reload();

  await openTab(page, "Log");
  await pressButton(page, /^Moor Range · 17 May 2020 · My \.308 · 30 rounds/);
  for (const label of [
    "Load: 175 gr",
    "Distances: 100, 300 m",
    "Range 100 m, Shots 5, Size 20.0 mm, MOA 0.69, MIL 0.20",
    "Temperature: -5 °C",
    "View photo 1",
  ]) {
    await expect(getVisibleByLabel(page, label, { exact: true })).toBeVisible();
  }
  await expect(getVisibleByText(page, "Cold bore high")).toBeVisible();
});

test("Tools: Wind Effect shows the drift of the solver's load", async ({ page }) => {
  await solveReferenceCase(page);

  await openTab(page, "Tools");
  await pressButton(page, /^Wind Effect/);

  await expect(getButton(page, /^500 m, 4 m\/s: .*1\.1 MIL/)).toBeVisible();
});

test("More: an export restores all data after it is deleted", async ({ page }) => {
  await page.goto("/?data=sample&units=imperial");
  await openBackup(page);
  const file = await exportBackup(page);

  await pressButton(page, "Back");
  await pressButton(page, /^Settings/);
  await pressButton(page, "Delete all data");
  await pressButton(page, "Delete all");
  await expect(getVisibleByText(page, "Add a rifle to start")).toBeVisible();

  await openBackup(page);
  await chooseBackupFile(page, file);
  await pressButton(page, "Import all");
  await expect(getVisibleByText(page, "Backup imported.")).toBeVisible();

  // Without `units`, the unit system can come only from the import.
  await page.goto("/?data=sample");
  await openBackup(page);
  expect(readBackupContent(await exportBackup(page))).toEqual(readBackupContent(file));
});

import { fillFields, getVisibleByText, openTab, pressButton } from "../actions";
import { chooseBackupFile, exportBackup, openBackup, readBackupContent } from "../backupActions";
import { expect, test } from "../fixtures";
import { addRifleWithLoad, startSession } from "../logActions";

const planLadder = async (page) => {
  await openTab(page, "Load Dev");
  await pressButton(page, "New test");
  await fillFields(page, { Powder: "N140", "Distance shot": "300" });
  await fillFields(page, { "Start charge": "40", Step: "0.3", Charges: "3" });
  await pressButton(page, "Save plan");
  await page.getByRole("button", { name: "Start recording" }).waitFor();
};

for (const unitSystem of ["metric", "imperial"]) {
  test.describe(`${unitSystem} data`, () => {
    test.beforeEach(async ({ page }) => {
      await page.goto(`/?units=${unitSystem}`);
      await addRifleWithLoad(page, unitSystem);
    });

    test("deleting a rifle deletes its loads, zeros and tests, and keeps its sessions", async ({
      page,
    }) => {
      await planLadder(page);
      await openTab(page, "Log");
      await startSession(page, "Moor Range", 30);
      await pressButton(page, "Save session");

      await openTab(page, "Solver");
      await pressButton(page, /^Selected load/);
      await pressButton(page, "All rifles");
      await pressButton(page, /^My \.308/);
      await pressButton(page, "Delete rifle");
      await expect(getVisibleByText(page, /deleted with 1 load, 1 zero and 1 test/)).toBeVisible();
      await pressButton(page, "Delete");

      await openBackup(page);
      const content = readBackupContent(await exportBackup(page));
      expect(content).toMatchObject({
        rifles: [],
        loads: [],
        zeros: [],
        loadTests: [],
        chargeResults: [],
        shootingSessions: [{ roundCount: 30 }],
      });
      expect(content.shootingSessions[0]).not.toHaveProperty("rifleId");
    });

    test("an import with a wrong schema version changes nothing", async ({ page }) => {
      await openBackup(page);
      const file = await exportBackup(page);
      const newerBackup = { ...JSON.parse(file.buffer), schemaVersion: 2 };
      newerBackup.rifles[0].name = "Renamed";

      await chooseBackupFile(page, { ...file, buffer: Buffer.from(JSON.stringify(newerBackup)) });

      await expect(getVisibleByText(page, /^This backup has schema version 2/)).toBeVisible();
      expect(readBackupContent(await exportBackup(page))).toEqual(readBackupContent(file));
    });
  });

  test(`an export restores all ${unitSystem} data after it is deleted`, async ({ page }) => {
    await page.goto(`/?data=sample&units=${unitSystem}`);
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
}

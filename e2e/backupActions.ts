import { sort } from "d3-array";

import { openTab, pressButton } from "./actions";

export const openBackup = async (page) => {
  await openTab(page, "More");
  await pressButton(page, /^Backup/);
};

/** Returns the exported file in the form that `chooseBackupFile` takes. */
export const exportBackup = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export"),
  ]);
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), mimeType: "application/json", buffer };
};

/** The parsed file without its export time. Arrays are sorted, because storage has no order. */
export const readBackupContent = ({ buffer }) =>
  Object.fromEntries(
    Object.entries(JSON.parse(buffer))
      .filter(([key]) => key !== "exportedAt")
      .map(([key, value]) => [
        key,
        Array.isArray(value) ? sort(value, ({ id, name }) => id ?? name) : value,
      ]),
  );

export const chooseBackupFile = async (page, file) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Import"),
  ]);
  await chooser.setFiles(file);
};

/** Sends the sample preview to the background. */
export const writeSnapshot = async (page) => {
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await page.waitForFunction(() => Object.keys(sessionStorage).join().includes("manifest.json"));
};

/** Empties the record store of the sample preview after a snapshot, and reloads it. */
export const simulateDataLoss = async (page) => {
  await writeSnapshot(page);
  await page.evaluate(() => {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith("boreline:records:")) sessionStorage.removeItem(key);
    }
    // The preview would fill a store without any key with the sample data again.
    sessionStorage.setItem("boreline:records:revision", "0");
  });
  await page.reload();
};

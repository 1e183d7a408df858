import { getButton, openTab, pressButton, pressSegment, scrollToHeading } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const LOG_LINES = [
  "Date,Firearm,Range,Rounds fired,Ammo,Notes,Score,Weather",
  "08/03/2025,Match rifle .308,Heath Range,46,175 gr match,Zero held,49.5,Windy",
  "12/04/2025,Club rimfire with the long barrel and the aperture sights,Old Quarry,120,Club .22,,,",
  "03/05/2025,Fox rifle,Old Quarry,20,,New scope,,Calm",
  "Easter Monday,Fox rifle,Old Quarry,20,,,,",
  "07/06/2025,Fox rifle,Old Quarry,2 boxes,,,,",
];

const chooseFile = async (page, lines) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose file"),
  ]);
  await chooser.setFiles({
    name: "Range log 2025.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  });
};

const dropFile = (page, name, text) =>
  page.evaluate(
    ([fileName, content]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], fileName));
      document.dispatchEvent(new DragEvent("drop", { dataTransfer }));
    },
    [name, text],
  );

defineScreenshots("session import", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await capture("files-session-list");
  await pressButton(page, "Import a spreadsheet");
  await capture("files-import-start");
  await chooseFile(page, ["Name,Price", "Sling,40"]);
  await capture("files-import-refused");
  await chooseFile(page, LOG_LINES);
  await capture("files-import-date-order");
  await pressSegment(page, "8 Mar 2025");
  await capture("files-import-summary");
  await pressButton(page, /^Columns/);
  await getButton(page, "Columns").evaluate((element) => element.scrollIntoView());
  await capture("files-import-columns");
  await scrollToHeading(page, "New rifle names");
  await capture("files-import-names");
  await pressButton(page, "Import 3 sessions");
  await capture("files-import-question");
  await pressButton(page, "Import the rest");
  await capture("files-import-done");

  await openTab(page, "Solver");
  await pressButton(page, /^Selected load/);
  await pressButton(page, "All rifles");
  await pressButton(page, /^Fox rifle/);
  await capture("files-rifle-by-name");
  await pressButton(page, "Add load");
  await capture("files-sight-height");
});

defineScreenshots("CSV export", { data: "sample" }, async (page, capture) => {
  await pressButton(page, "Table");
  await getButton(page, "Export CSV").scrollIntoViewIfNeeded();
  await capture("files-export-drop-table");
  await openTab(page, "Log");
  await pressSegment(page, "Field log");
  await pressButton(page, "Report");
  await capture("files-export-field-log");
});

defineScreenshots("incoming files", { data: "sample" }, async (page, capture) => {
  await dropFile(page, "prices.csv", "Name,Price\nSling,40");
  await capture("files-incoming-refused");
  await pressButton(page, "Close");
  await dropFile(page, "velocities.csv", "Velocity (m/s)\n851\n848\n853");
  await capture("files-incoming-chronograph");
  await dropFile(page, "backup.json", '{"format":"boreline-backup"}');
  await capture("files-incoming-deferred");
});

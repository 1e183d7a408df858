import { readFile } from "node:fs/promises";

import { fillFields, pressButton, pressButtons, pressSegment, selectOption } from "./actions";
import { expect, test } from "./fixtures";

const LONGEST_NAME = "CUSTOM LONG-RANGE COMPETITION MAGNUM WITH A HEAVY BARREL 338";

/** An A6 page less its margins. */
const PANEL_WIDTH_PX = 360;

/** The longest headings and notes: two 60-character names, turns, a shot angle, a correction and an offset. */
const openLongestCard = async (page) => {
  await page.goto("/");
  await pressButton(page, "Add rifle");
  await pressButtons(page, /^1\/4 in/, /^Turret and twist/);
  await fillFields(page, { Name: LONGEST_NAME, "Sight height": "45", "Travel per turn": "12" });
  await pressButton(page, "Save and add a load");
  await fillFields(page, {
    Weight: "55",
    Name: LONGEST_NAME,
    "Muzzle velocity": "980",
    "Ballistic coefficient": ".120",
  });
  await selectOption(page, "Drag model", "G7");
  await pressButton(page, "Save load");
  await pressButton(page, /^Wind:/);
  await pressButton(page, "Wind speed unit: m/s");
  await pressButton(page, "Wind speed unit: mph");
  await fillFields(page, { "Wind speed": "25" });
  await pressButton(page, "Done");
  await pressButton(page, /^Angle:/);
  await fillFields(page, { "Shot angle": "-12.5" });
  await pressButton(page, "Done");
  await pressButtons(page, "All", /^Corrections/);
  await page.getByRole("switch", { name: "Coriolis" }).click();
  await fillFields(page, { Latitude: "51", "Direction of fire": "90" });
  await pressButton(page, "Back");
  await pressButtons(page, "All", /^Sight in/);
  await pressSegment(page, "Type");
  await fillFields(page, { Height: "125", Sideways: "125" });
  await pressButtons(page, "Save as zero", /^Save as an offset/);
  await fillFields(page, { "Offset name": LONGEST_NAME.slice(0, 24) });
  await pressButtons(page, "Save offset", "All", /^Range card/);
  await pressSegment(page, "cm");
};

test("the fullest card of each size prints on one page", async ({ page, context }, testInfo) => {
  await openLongestCard(page);
  const printPage = await context.newPage();

  for (const maximum of ["100", "250", "500", "2000"]) {
    await page.bringToFront();
    await fillFields(page, { Step: "10", "Out to": maximum });
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      pressButton(page, "Export PDF"),
    ]);
    // The preview's printer writes the report's HTML in place of a PDF.
    await printPage.setContent(await readFile(await download.path(), "utf8"));
    const pdf = await printPage.pdf({
      preferCSSPageSize: true,
      path: testInfo.outputPath(`${maximum}.pdf`),
    });

    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
    // Chromium shrinks a page that is too wide, so the page count alone misses an overflow.
    const tableWidth = await printPage
      .locator("table")
      .first()
      .evaluate((table) => {
        table.style.width = "0";
        return table.offsetWidth;
      });
    expect(tableWidth).toBeLessThanOrEqual(PANEL_WIDTH_PX);
  }
});

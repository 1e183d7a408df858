import { readFile } from "node:fs/promises";

import { range } from "d3-array";

import { fillFields, pressButton, pressButtons } from "./actions";
import { expect, test } from "./fixtures";
import { typeDistances } from "./stageActions";

const LONGEST_NAME = "THE SMALL DIAMOND BEHIND THE SECOND HEDGE LEFT OF THE TOWERS";

test("a stage of 20 targets prints on one page", async ({ page, context }, testInfo) => {
  await page.goto("/?data=sample");
  await pressButtons(page, "Stages", "Add stage");
  await typeDistances(page, range(250, 1250, 50));
  await pressButton(page, "Show details of target 19");
  await fillFields(page, {
    Name: LONGEST_NAME,
    "Name of target 19": LONGEST_NAME,
    "Bearing of target 19": "120",
    "Crossing speed of target 19": "1.5",
  });
  await pressButtons(page, "Save stage", /^Selected load/);
  await page.getByRole("switch", { name: /^Suppressor/ }).click();
  await pressButton(page, "Done");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Arm card"),
  ]);
  // The preview's printer writes the report's HTML in place of a PDF.
  const printPage = await context.newPage();
  await printPage.setContent(await readFile(await download.path(), "utf8"));
  const pdf = await printPage.pdf({
    preferCSSPageSize: true,
    path: testInfo.outputPath("arm-card.pdf"),
  });

  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
  // 5 × 3 in at 96 pixels per inch.
  for (const panel of await printPage.locator("section").all()) {
    expect(await panel.boundingBox()).toMatchObject({ width: 480, height: 288 });
  }
});

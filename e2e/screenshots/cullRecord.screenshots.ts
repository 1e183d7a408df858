import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { addLogRecords } from "../../dev/sample-data/sampleLog";
import { addSampleRifles } from "../../dev/sample-data/sampleRifles";
import { selectSeason } from "../../src/analytics";
import { renderDocument } from "../../src/services/reports";
import { createSeasonReport } from "../../src/services/reports/log";
import { Database } from "../../src/services/storage";
import { getDisplayUnits } from "../../src/units/unitSystem";
import {
  fillFields,
  openTab,
  pressButton,
  pressSegment,
  scrollToHeading,
  selectOption,
} from "../actions";
import { test } from "../fixtures";
import { defineScreenshots } from "./defineScreenshots";

const LONG_SPECIES = "Chinese water deer from the reed beds beyond the railway cut";

defineScreenshots("cull record", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await pressSegment(page, "Field log");
  await capture("cull-season");
  await pressButton(page, "Report");
  await capture("cull-report");
  await pressButton(page, "Done");
  await pressButton(page, "Filter");
  await selectOption(page, "Species", "Roe");
  await selectOption(page, "Outcome", "Misses");
  await capture("cull-filter");
  await pressButton(page, "Done");
  await capture("cull-no-match");
  await pressButton(page, "Record a hit");
  await capture("cull-editor");
  await pressButton(page, /^Animal/);
  await pressSegment(page, "female");
  await fillFields(page, { Species: LONG_SPECIES, Tag: "GB-0413", "Carcass weight": "9000" });
  await pressButton(page, "Save entry");
  await capture("cull-editor-invalid");
  await fillFields(page, { "Carcass weight": "12.5" });
  await pressButton(page, "Take photo");
  await capture("cull-editor-photo");
  await pressButton(page, "Save entry");
  await capture("cull-saved-long-species");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
  await scrollToHeading(page, "Field log");
  await capture("cull-settings");
});

test("season report", async ({ page }) => {
  const database = new Database(createFakeServices());
  addSampleRifles(database, "sample");
  addLogRecords(database, { venueCount: 3, sessionCount: 4, fieldEntryCount: 400 });
  const { year, entries } = selectSeason([...database.getRecords("fieldEntries").values()], 4);
  entries[1] = { ...entries[1], species: LONG_SPECIES };

  const report = createSeasonReport(
    database,
    { season: { year, startMonth: 4 }, filter: {}, entries },
    { units: getDisplayUnits({ unitSystem: "metric" }), includesCoordinates: true },
  );
  await page.setContent(renderDocument(report));
  await page.pdf({ path: "build/screenshots/reports/season.pdf", preferCSSPageSize: true });
});

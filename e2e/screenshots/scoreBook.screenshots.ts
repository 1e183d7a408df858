import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { addSampleData } from "../../dev/sample-data/addSampleData";
import { renderDocument } from "../../src/services/reports";
import { createScoreCard } from "../../src/services/reports/score-book";
import { Database } from "../../src/services/storage";
import { RESAVED_SHOT_MARKER_LINES, SHOT_MARKER_LINES } from "../../test/factories/shotMarkerFile";
import {
  fillFields,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
  scrollToHeading,
  selectOption,
} from "../actions";
import { test } from "../fixtures";
import { chooseShotMarkerFile, tapFace } from "../scoreBookActions";
import { defineScreenshots } from "./defineScreenshots";

defineScreenshots("score book", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await capture("score-log");
  await pressButton(page, /^Heath Range/);
  await scrollToHeading(page, "Score book");
  await capture("score-session");
  await pressButton(page, /Not finished/);
  await capture("score-plotting");
  await pressButtons(page, /^Shot 1,/, "Previous shot");
  await capture("score-shot-sheet");
  await pressButtons(page, "Done", /^Wind R/);
  await fillFields(page, { Setting: "900" });
  await capture("score-setting-invalid");
  await pressButtons(page, "Done", "Back", /Club championship/);
  await capture("score-finished");
  await scrollToHeading(page, "Wind graph");
  await capture("score-graphs");
  await pressButton(page, "Next string");
  await capture("score-next-string");
  await pressButtons(page, "Back", "Back");
  await pressSegment(page, "Venues");
  await pressButton(page, /^Heath Range/);
  await scrollToHeading(page, "Scores");
  await capture("score-venue");
});

defineScreenshots("new scored string", {}, async (page, capture) => {
  await openTab(page, "Log");
  await pressButton(page, "Score a string");
  await capture("score-new");
  await selectOption(page, "Discipline", "ISSF Rifle");
  await fillFields(page, { "To count": "61" });
  await pressButton(page, "Start string");
  await capture("score-new-invalid");
  await fillFields(page, { "To count": "60" });
  await pressButton(page, "Start string");
  await capture("score-empty");
  await tapFace(page, -60, 20);
  await tapFace(page, 10, -15);
  await capture("score-convert");
  await pressButtons(page, "Back", "Score a string");
  await capture("score-new-same-day");
  await pressButton(page, /^Session, /);
  await selectOption(page, "Add to", "A new session");
  await capture("score-new-session");
});

defineScreenshots("ShotMarker import", { data: "sample" }, async (page, capture) => {
  const pickString = () => page.getByRole("checkbox", { name: /Right shooter/ }).click();

  await openTab(page, "Log");
  await pressButtons(page, "Score a string", "Import ShotMarker file");
  await capture("shot-marker-file");
  await chooseShotMarkerFile(page, "Choose file", ["2750", "2761"]);
  await capture("shot-marker-refused");
  await chooseShotMarkerFile(page, "Choose file", RESAVED_SHOT_MARKER_LINES);
  await pickString();
  await pressButtons(page, "Next", "Import");
  await capture("shot-marker-missing");
  await pressButton(page, "Previous");
  await chooseShotMarkerFile(page, "Other file", SHOT_MARKER_LINES);
  await pickString();
  await capture("shot-marker-strings");
  await pressButton(page, "Next");
  await capture("shot-marker-details");
  await pressButtons(page, "Import", /19-1X/);
  await capture("shot-marker-imported");
});

test("score card @phosphor-390", async ({ page }) => {
  const database = new Database(createFakeServices());
  addSampleData(database, "sample");
  const string = database.getRecords("scoredStrings").get("heath-session-string-1");
  const session = database.getRecords("shootingSessions").get(string.sessionId);

  await page.setContent(renderDocument(createScoreCard(database, { string, session })));
  await page.pdf({ path: "build/screenshots/score-card.pdf", preferCSSPageSize: true });
});

import {
  fillFields,
  getButton,
  getSegment,
  openTab,
  pressButton,
  pressButtons,
  pressSegment,
  scrollToHeading,
} from "../actions";
import { typeDistances } from "../stageActions";
import { defineScreenshots } from "./defineScreenshots";

const LONGEST_NAME = "The small diamond behind the second hedge left of the towers";

defineScreenshots("stage card", { data: "sample" }, async (page, capture) => {
  await pressButton(page, "Stages");
  await capture("stages-list");
  await pressButtons(page, /^Stage 4,/, /^Target 3,/);
  await capture("stages-card");
  await pressButton(page, /^Selected load/);
  await page.getByRole("switch", { name: /^Suppressor/ }).click();
  await pressButton(page, "Done");
  await capture("stages-card-offset");
  await pressSegment(page, "Hold from 3");
  await capture("stages-card-hold");
  await pressButton(page, /^Wind: 3 to 5/);
  await capture("stages-card-wind");
  await pressButtons(page, "Done", /^Air: /);
  await capture("stages-card-air");
  await pressButtons(page, "Done", "Back", /^Stage 7,/, /^Selected load/, /^Stalking rifle/);
  await getSegment(page, "Dial each").scrollIntoViewIfNeeded();
  await capture("stages-card-mover");
  await pressButtons(page, "Back", /^East ride/, /^Selected load/, /^Field target/);
  await pressButton(page, "Edit targets");
  await fillFields(page, { "Distance of target 3": "1200" });
  await pressButton(page, "Show details of target 2");
  await fillFields(page, { Name: LONGEST_NAME, "Name of target 2": LONGEST_NAME });
  await capture("stages-editor-details");
  await pressButton(page, "Save stage");
  await getSegment(page, "Dial each").scrollIntoViewIfNeeded();
  await capture("stages-card-out-of-reach");
  await openTab(page, "Log");
  await pressSegment(page, "Venues");
  await pressButton(page, /^Heath Range/);
  await scrollToHeading(page, "Stages");
  await capture("stages-venue");
});

defineScreenshots("stage editor", {}, async (page, capture) => {
  await openTab(page, "Tools");
  await pressButton(page, /^Stages,/);
  await capture("stages-empty");
  await pressButtons(page, "Add stage", "Save stage");
  await capture("stages-editor-invalid");
  await typeDistances(page, [312, 455, 590, 742, 1065]);
  await capture("stages-editor");
  await pressButton(page, "Save stage");
  await capture("stages-card-no-rifle");
});

defineScreenshots("turret turns", { data: "sample" }, async (page, capture) => {
  await fillFields(page, { "Target distance": "1000" });
  await pressButtons(page, /^Wind:/, "Wind speed unit: m/s");
  await capture("turns-wind-sheet");
  await pressButton(page, "Done");
  await getButton(page, "Stages").scrollIntoViewIfNeeded();
  await capture("turns-home-tiles");
  await getButton(page, /^Selected load/).scrollIntoViewIfNeeded();
  await capture("turns-home");
  await pressButton(page, "Table");
  await capture("turns-table");
  await pressButtons(page, "Back", /^Selected load/, "All rifles", /^Match rifle/, "Edit rifle");
  await fillFields(page, { "Travel per turn": "12" });
  await capture("turns-rifle-editor");
});

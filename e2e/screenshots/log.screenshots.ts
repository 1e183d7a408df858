import {
  fillFields,
  getField,
  openTab,
  pressButton,
  pressSegment,
  scrollToHeading,
  selectOption,
} from "../actions";
import { addRifleWithLoad, startSession } from "../logActions";
import { defineScreenshots } from "./defineScreenshots";

const LONG_VENUE_NAME = "National long-range shooting centre and small-bore pavilions";
const LONG_RIFLE_NAME = "Custom long-range target rifle with a 30-inch stainless tube";

const scrollToButton = (page, name) => page.getByRole("button", { name }).scrollIntoViewIfNeeded();

defineScreenshots("log first run", { location: "pending" }, async (page, capture) => {
  await openTab(page, "Log");
  await capture("log-sessions-none");
  await pressSegment(page, "Field log");
  await capture("log-field-none");
  await pressButton(page, "Record an observation");
  await pressButton(page, /^Location/);
  await page.getByRole("switch", { name: "Attach my location" }).click();
  await getField(page, "Latitude").scrollIntoViewIfNeeded();
  await capture("log-field-editor-locating");
  await pressButton(page, "Save entry");
  await pressSegment(page, "Venues");
  await capture("log-venues-none");
  await pressButton(page, "Add venue");
  await fillFields(page, { Name: LONG_VENUE_NAME, Latitude: "95" });
  await pressButton(page, "Save venue");
  await capture("log-venue-editor-invalid");
  await fillFields(page, { Latitude: "51.3105, -0.6572" });
  await pressButton(page, "Save venue");
  await pressButton(page, /^National/);
  await capture("log-venue-detail-no-sessions");
  await pressButton(page, "Log a session here");
  await pressButton(page, "Add a new venue");
  await pressButton(page, "Save session");
  await capture("log-session-editor-invalid");
});

defineScreenshots("log sessions", { data: "sample" }, async (page, capture) => {
  await pressButton(page, /^Selected load/);
  await pressButton(page, "All rifles");
  await pressButton(page, /^Match rifle/);
  await scrollToButton(page, "Delete rifle");
  await capture("log-rifle-history");
  await openTab(page, "Log");
  await capture("log-sessions");
  await selectOption(page, "Filter by rifle", "Stalking rifle .243");
  await capture("log-sessions-filtered");
  await selectOption(page, "Filter by venue", "Heath Range");
  await capture("log-sessions-no-match");
  await pressButton(page, "Clear filters");
  await pressButton(page, /^Quarry Club.*photos/);
  await capture("log-session-detail-photos");
  await scrollToHeading(page, "Groups");
  await capture("log-session-detail-measured");
  await pressButton(page, "Delete session");
  await capture("log-session-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await pressButton(page, /^Heath Range/);
  await capture("log-session-detail");
  await pressButton(page, "Edit session");
  await capture("log-session-editor");
  await getField(page, "Group 2 size").scrollIntoViewIfNeeded();
  await capture("log-session-editor-groups");
  await pressButton(page, "Take photo");
  await capture("log-session-editor-conditions");
  await pressButton(page, /^Conditions/);
  await pressButton(page, "Set the wind on the clock");
  await capture("log-session-editor-wind-clock");
  await pressButton(page, "Done");
  await pressButton(page, "Copy from the solver");
  await capture("log-session-editor-replace-conditions");
});

defineScreenshots("log field entries and venues", { data: "sample" }, async (page, capture) => {
  await openTab(page, "Log");
  await pressSegment(page, "Field log");
  await pressButton(page, /^Roe · female · 16 kg/);
  await capture("log-field-editor");
  await pressButton(page, "Back");
  await pressButton(page, "Record a hit");
  await capture("log-field-editor-new");
  await pressButton(page, "Back");
  await pressSegment(page, "Venues");
  await pressSegment(page, "Distance");
  await capture("log-venues");
  await pressButton(page, /^Heath Range/);
  await capture("log-venue-detail");
  await pressButton(page, "Edit venue");
  await capture("log-venue-editor");
});

defineScreenshots("log imperial with long names", { units: "imperial" }, async (page, capture) => {
  await addRifleWithLoad(page, "imperial", LONG_RIFLE_NAME);
  await openTab(page, "Log");
  await pressButton(page, "Log a session");
  await capture("log-imperial-editor-new");
  await pressButton(page, "Back");
  await startSession(page, LONG_VENUE_NAME, 1200);
  await fillFields(page, { "Distance 1": "1000" });
  await pressButton(page, "Add a group");
  await fillFields(page, { "Group 1 size": "12.375" });
  await capture("log-imperial-editor-group");
  await pressButton(page, /^Conditions/);
  await pressButton(page, "Copy from the solver");
  await getField(page, "Altitude").scrollIntoViewIfNeeded();
  await capture("log-imperial-editor-conditions");
  await pressButton(page, "Save session");
  await capture("log-imperial-sessions");
  await pressButton(page, /^National/);
  await capture("log-imperial-session-detail");
  await scrollToHeading(page, "Groups");
  await capture("log-imperial-session-groups");
  await pressButton(page, "Back");
  await pressSegment(page, "Field log");
  for (const name of ["Record a hit", "Record a miss", "Record an observation"]) {
    await pressButton(page, name);
    await pressButton(page, "Save entry");
  }
  await capture("log-imperial-field");
  await pressSegment(page, "Venues");
  await pressButton(page, /^National/);
  await capture("log-imperial-venue-detail");
  await pressButton(page, "Delete venue");
  await capture("log-venue-delete");
});

defineScreenshots("log denial", { data: "sample", location: "denied" }, async (page, capture) => {
  await openTab(page, "Log");
  await pressSegment(page, "Venues");
  await pressSegment(page, "Distance");
  await capture("log-venues-denied");
  await pressSegment(page, "Field log");
  await pressButton(page, "Record a hit");
  await pressButton(page, /^Location/);
  await page.getByRole("switch", { name: "Attach my location" }).click();
  await scrollToButton(page, "Open Settings");
  await capture("log-field-editor-denied");
});

import {
  fillFields,
  getVisibleByLabel,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
  selectOption,
} from "../actions";
import { expect, test } from "../fixtures";
import { addRifleWithLoad, addVenue, startSession } from "../logActions";

// MOA = in / (yd / 100 × 1.047) and MIL = mm / m. A tenth of a degree of latitude is 11.1 km.
const CASES = {
  metric: {
    distanceUnit: "m",
    typedGroupSize: "20,0",
    groupFigures: "Size 20.0 mm, MOA 0.69, MIL 0.20",
    temperatureUnit: "°C",
    travelDistance: "11.1 km",
  },
  imperial: {
    distanceUnit: "yd",
    typedGroupSize: "1.8",
    groupFigures: "Size 1.8 in, MOA 1.72, MIL 0.50",
    temperatureUnit: "°F",
    travelDistance: "6.9 mi",
  },
};

/** Adds venues 0.2° and 0.1° north of the preview's fix, and sorts by distance. */
const sortTwoVenues = async (page) => {
  await openTab(page, "Log");
  await pressSegment(page, "Venues");
  await addVenue(
    page,
    { Name: "Near wood", "Max distance": "250", Latitude: "51.3362° N, 0.5704° W" },
    "Field",
  );
  await addVenue(page, { Name: "Far range", Latitude: "51,4362", Longitude: "-0,5704" });
  await pressSegment(page, "Distance");
};

/** From top to bottom, which is not the DOM order of a list that recycles its rows. */
const listVenueLabels = (page) =>
  page
    .getByRole("button", { name: /^(Near|Far) / })
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    );

const recordLocatedMiss = async (page) => {
  await openTab(page, "Log");
  await pressSegment(page, "Field log");
  await pressButton(page, "Record a miss");
  await fillFields(page, { Distance: "140", Note: "Low" });
  await page.getByRole("switch", { name: "Attach my location" }).click();
  await pressButton(page, "Save entry");
};

const getMissRow = (page) => page.getByRole("button", { name: /^Miss ·/ });

for (const [unitSystem, expected] of Object.entries(CASES)) {
  const { distanceUnit } = expected;

  test.describe(`${unitSystem} log`, () => {
    test.beforeEach(async ({ page }) => {
      await page.clock.setFixedTime(new Date("2026-10-03T18:20"));
      await page.goto(`/?units=${unitSystem}`);
    });

    test("a session keeps every field after a restart", async ({ page }) => {
      await addRifleWithLoad(page, unitSystem);
      await openTab(page, "Log");
      await startSession(page, "Moor Range", 30);
      await pressButton(page, /^Date:/);
      await getVisibleByLabel(page, "Pick a date").fill("2020-05-17");
      await pressButton(page, "Done");
      await fillFields(page, { "Distance 1": "300" });
      await pressButton(page, "Add a group");
      await pressButton(page, "Enter by hand");
      await fillFields(page, {
        "Group 1 distance": "100",
        "Group 1 size": expected.typedGroupSize,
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
        `Distances: 100, 300 ${distanceUnit}`,
        `Range 100 ${distanceUnit}, Shots 5, ${expected.groupFigures}`,
        `Temperature: -5 ${expected.temperatureUnit}`,
        "View photo 1",
      ]) {
        await expect(getVisibleByLabel(page, label, { exact: true })).toBeVisible();
      }
      await expect(getVisibleByText(page, "Cold bore high")).toBeVisible();
    });

    test("the sessions are filtered by rifle and by venue", async ({ page }) => {
      await addRifleWithLoad(page, unitSystem);
      await openTab(page, "Log");
      await startSession(page, "Moor Range", 30);
      await pressButton(page, "Save session");
      await startSession(page, "Quarry Club", 12);
      await selectOption(page, "Rifle", "No rifle");
      await pressButton(page, "Save session");
      const rows = page.getByRole("button", { name: /rounds/ });

      await selectOption(page, "Filter by rifle", "My .308");
      await expect(rows).toHaveText([/Moor Range/]);

      await selectOption(page, "Filter by rifle", "All rifles");
      await selectOption(page, "Filter by venue", "Quarry Club");
      await expect(rows).toHaveText([/Quarry Club/]);
    });

    test("a field entry keeps every field after a restart", async ({ page }) => {
      await addRifleWithLoad(page, unitSystem);
      await recordLocatedMiss(page);

      await page.reload();

      await openTab(page, "Log");
      await pressSegment(page, "Field log");
      await expect(getMissRow(page)).toHaveAccessibleName(
        `Miss · 140 ${distanceUnit} · 3 Oct 2026 · 18:20 · My .308 · 51.23620, -0.57040 · Low`,
      );
    });

    test("the venues are sorted by distance from the user", async ({ page }) => {
      await sortTwoVenues(page);

      await expect
        .poll(() => listVenueLabels(page))
        .toEqual([
          `Near wood · ${expected.travelDistance} · Field · up to 250 ${distanceUnit}`,
          expect.stringMatching(/^Far range/),
        ]);
    });
  });

  test.describe(`${unitSystem} log with location denied`, () => {
    test.beforeEach(({ page }) => page.goto(`/?units=${unitSystem}&location=denied`));

    test("the venues stay in alphabetical order", async ({ page }) => {
      await sortTwoVenues(page);

      await expect(getVisibleByText(page, /^Location access is off/)).toBeVisible();
      await expect
        .poll(() => listVenueLabels(page))
        .toEqual(["Far range · Range", `Near wood · Field · up to 250 ${distanceUnit}`]);
    });

    test("a field entry has no coordinates", async ({ page }) => {
      await recordLocatedMiss(page);

      await expect(getMissRow(page)).toHaveAccessibleName(/ · \d\d:\d\d · Low$/);
    });
  });
}

test("a session keeps its typed unit when the unit system changes", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Log");
  await startSession(page, "Moor Range", 30);
  await fillFields(page, { "Distance 1": "300" });
  await pressButton(page, "Save session");

  await openTab(page, "More");
  await pressButton(page, /^Settings/);
  await pressSegment(page, "Imperial");
  await openTab(page, "Log");
  await pressButton(page, /^Moor Range/);
  await pressButton(page, "Edit session");
  await pressButton(page, "Add a group");
  await fillFields(page, { "Group 1 size": "3" });
  await pressButton(page, "Save session");

  // 76.2 mm at 300 m are 0.254 MIL.
  await expect(
    getVisibleByLabel(page, /^Range 300 m, Shots 5, Size 3 in, .* MIL 0\.25$/),
  ).toBeVisible();
});

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { addVenue, createFieldEntry } from "../../../../test/factories/log";
import { getDisplayUnits } from "../../../units/unitSystem";
import { Database } from "../../storage";
import { createSeasonReport } from "./createSeasonReport";

const ROE = {
  time: "2026-10-01T01:30:00.000Z",
  utcOffsetMinutes: -480,
  venueId: "venue-1",
  species: "Roe",
  sex: "female",
  ageClass: "adult",
  carcassWeight: { text: "16", unit: "kg" },
  tag: "0412",
  distance: { text: "140", unit: "m" },
  coordinates: { latitude: "51.18342", longitude: "-0.70418" },
};

const renderText = ({ entries = [ROE], filter = {}, unitSystem = "metric", ...options } = {}) => {
  const database = new Database(createFakeServices());
  addVenue(database, { name: "North Wood", coordinates: ROE.coordinates });
  const { body } = createSeasonReport(
    database,
    { season: { year: 2026, startMonth: 4 }, filter, entries: entries.map(createFieldEntry) },
    { units: getDisplayUnits({ unitSystem }), ...options },
  );
  return body.markup.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
};

it("names the season, its dates and the filter", () => {
  expect(renderText({ filter: { species: "Roe", venueId: "venue-1" } })).toContain(
    "Season 2026/27 1 Apr 2026 to 31 Mar 2027 · Only Roe · North Wood",
  );
});

it("lists an entry at its local time", () => {
  expect(renderText()).toContain(
    "30 Sep 2026, 17:30 Hit Roe female adult 16 kg 0412 North Wood 140 m",
  );
});

it("omits coordinates by default", () => {
  expect(renderText()).not.toMatch(/51\.18|0\.704/);
});

it("includes coordinates on request", () => {
  expect(renderText({ includesCoordinates: true })).toContain("51.18342, -0.70418");
});

it.each([
  ["metric", "Roe 3 1 1 1 2 36.0 kg 18.0 kg"],
  ["imperial", "Roe 3 1 1 1 2 79.4 lb 39.7 lb"],
])("averages only the weighed carcasses in %s units", (unitSystem, expected) => {
  const buck = { species: "Roe", sex: "male", carcassWeight: { text: "20", unit: "kg" } };

  expect(renderText({ entries: [ROE, buck, { species: "Roe" }], unitSystem })).toContain(expected);
});

it.each(["species", "tag", "note"])("escapes the %s", (field) => {
  expect(renderText({ entries: [{ [field]: "<b>" }] })).toContain("&#60;b&#62;");
});

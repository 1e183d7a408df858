import { createFieldEntry, createLocalTimestamp } from "../../../test/factories/log";
import { getSeasonYear, selectSeason } from "./seasons";

it.each([
  ["2027-03-31T23:59", 4, 2026],
  ["2027-04-01T00:00", 4, 2027],
  ["2026-12-31T23:59", 1, 2026],
  ["2027-01-01T00:00", 1, 2027],
  ["2027-11-30T12:00", 12, 2026],
])("puts %s, with seasons from month %i, in the season of %i", (time, startMonth, expected) => {
  expect(getSeasonYear(createFieldEntry({ time: createLocalTimestamp(time) }), startMonth)).toBe(
    expected,
  );
});

it("uses the date where the entry happened", () => {
  const entry = createFieldEntry({ time: "2026-10-01T01:30:00.000Z", utcOffsetMinutes: -480 });

  expect(getSeasonYear(entry, 10)).toBe(2025);
});

it.each([
  [undefined, ["2027-01-08", "2026-11-01"]],
  [2024, ["2024-05-01"]],
  [2025, ["2027-01-08", "2026-11-01"]],
  ["all", ["2027-01-08", "2026-11-01", "2024-05-01"]],
])("lists the requested season %s, or else the latest, newest first", (year, expectedDays) => {
  const entries = ["2026-11-01", "2024-05-01", "2027-01-08"].map((day) =>
    createFieldEntry({ id: day, time: createLocalTimestamp(`${day}T12:00`) }),
  );

  expect(selectSeason(entries, 4, year).entries.map(({ id }) => id)).toEqual(expectedDays);
});

import { createFieldEntry, createLocalTimestamp } from "../../../test/factories/log";
import { getSeasonYear } from "./seasons";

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

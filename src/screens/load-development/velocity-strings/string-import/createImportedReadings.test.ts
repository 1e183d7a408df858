import { createImportedReadings, findReadingCountError } from "./createImportedReadings";

const createSeries = (velocities, overrides) => ({
  name: "1",
  unit: "fps",
  velocities,
  ...overrides,
});

it("joins series in the unit of the first", () => {
  const series = [createSeries([2990.5]), createSeries([914.4], { unit: "m/s" })];

  expect(createImportedReadings(series)).toMatchObject({ unit: "fps", texts: ["2990.5", "3000"] });
});

it("counts the missed shots and impossible readings that it skips", () => {
  expect(createImportedReadings([createSeries([2701, null, 27, 2705])])).toMatchObject({
    texts: ["2701", "2705"],
    skippedCount: 2,
  });
});

it.each([
  ["2025-02-08 10:16:56", new Date(2025, 1, 8, 10, 16, 56).toISOString()],
  ["10:16:56", undefined],
  ["2099-01-01 00:00:00", undefined],
  [undefined, undefined],
])("dates a series that starts at %s", (startTime, expected) => {
  expect(createImportedReadings([createSeries([2701], { startTime })]).date).toBe(expected);
});

it.each([
  [1, "That is 1 usable reading. A string holds 2 to 500."],
  [2, undefined],
  [500, undefined],
  [501, "That is 501 usable readings. A string holds 2 to 500."],
])("checks a selection of %d readings", (readingCount, expected) => {
  expect(findReadingCountError([createSeries(Array(readingCount).fill(2701))])).toBe(expected);
});

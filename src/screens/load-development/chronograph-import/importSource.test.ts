import { GARMIN_HEADER, parseLines } from "../../../../test/factories/chronographFile";
import { createImportSource } from "./importSource";

const createFile = (fileName, seriesChanges) => ({
  fileName,
  series: [{ name: null, unit: "m/s", velocities: [800], ...seriesChanges }],
});

const createSource = (...files) => createImportSource({ files, refusals: [] });

const listSeriesNames = (...files) => createSource(...files).file.series.map(({ name }) => name);

it("names the series of several files after them, in the order of their times", () => {
  expect(
    listSeriesNames(
      createFile("41.0.fit", { startTime: "2026-05-12 11:00:00" }),
      createFile("41.6.fit", { startTime: "2026-05-12 10:00:00" }),
    ),
  ).toEqual(["41.6", "41.0"]);
});

it("lists a ShotView export from its earliest series", async () => {
  const series = await parseLines(
    ...["Later", GARMIN_HEADER, "1,2650,0,,10:26:39", "-,,"],
    ...["Earlier", GARMIN_HEADER, "1,2630,0,,10:16:56", "-,,"],
  );

  expect(listSeriesNames({ fileName: "a.csv", series })).toEqual(["Earlier", "Later"]);
});

it.each([
  [[2650, null, 265, 2661], "fps"],
  [[150, 151], "m/s"],
  [[850, 8510, 852], undefined],
  [[null], undefined],
])("asks for the unit of %j, and preselects %s", (velocities, fallbackUnit) => {
  expect(createSource(createFile("a.csv", { unit: null, velocities }))).toMatchObject({
    fallbackUnit,
    isConfirmed: false,
  });
});

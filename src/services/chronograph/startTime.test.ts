import { GARMIN_HEADER, parseLines } from "../../../test/factories/chronographFile";

it.each([
  ['DATE, "April 6, 2024 at 1:36\u202FPM"', "2024-04-06 13:36:00"],
  ['DATE, "May 16, 2024 at 12:05 AM"', "2024-05-16 00:05:00"],
  ['DATUM, "8. März 2025 um 10:08"', "2025-03-08 10:08:00"],
  ['Datum,"JULI 02, 2024 17:08"', "2024-07-02 17:08:00"],
  ['FECHA,"3 de diciembre de 2025, 9:07"', "2025-12-03 09:07:00"],
  ['ДАТА,"8 февраля 2025 г., 10:08"', undefined],
  ["SPREAD,0", "09:15:02"],
])("reads the start of a ShotView series that ends with %s", async (line, expected) => {
  const [series] = await parseLines(GARMIN_HEADER, "1,2701,0,,9:15:02", "-,,", line);

  expect(series.startTime).toBe(expected);
});

it("reads the start of a LabRadar series from its first shot", async () => {
  const [series] = await parseLines("Shot ID;V0;Date;Time", "0001;2582;04-27-2022;17:59:58;");

  expect(series.startTime).toBe("2022-04-27 17:59:58");
});

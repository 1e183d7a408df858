import { assert, asyncProperty, integer } from "fast-check";
import { zipSync } from "fflate";

import { encodeLines, GARMIN_HEADER } from "../../../test/factories/chronographFile";
import { CSV_VARIANTS } from "../../../test/factories/csvVariants";
import { createWorkbook } from "../../../test/factories/workbook";
import { MAXIMUM_TABLE_FILE_BYTES, TableFileError } from "../tables";
import { parseChronographFile } from ".";

const WORKBOOK = createWorkbook({ Sheet1: [[2701], [2705]] });

describe("parseChronographFile", () => {
  describe.each([
    ["Garmin", `Test\n${GARMIN_HEADER}\n1,2701.5,0.0\n2,0,0.0\n-,,\nAVERAGE SPEED,2701.5\n`],
    ["LabRadar", "sep=;\nUnits velocity;fps\nShot ID;V0;V10\n0001;2701.5;2690;\n0002;0;0;\n"],
    ["MagnetoSpeed", "Series,Shot,Speed\n1,1,2701.5,ft/s\n1,2,0,ft/s\n----,----\n"],
    ["plain list", "2701.5\n0\n"],
  ])("a %s file", (_format, text) => {
    it.each(Object.entries(CSV_VARIANTS))("keeps its values with %s", async (_, createVariant) => {
      const { series } = await parseChronographFile(Buffer.from(createVariant(text)));

      expect(series).toMatchObject([{ velocities: [2701.5, null] }]);
    });
  });

  it.each([
    ["an empty file", encodeLines(["", " "]), "This file is empty"],
    ["another table", encodeLines(["Item,Count", "Primers,100"]), "This isn't a Garmin Xero"],
    ["an export without shots", encodeLines([GARMIN_HEADER]), "no shots"],
    ["velocities in mph", encodeLines(["#,Speed (MPH)", "1,1841"]), "The velocities are in MPH"],
    ["UTF-16 text", Buffer.from("\uFEFF2701", "utf16le"), "isn't UTF-8"],
    ["an XLS workbook", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), "old-style (.xls)"],
    ["another ZIP archive", zipSync({ "log.csv": encodeLines(["2701"]) }), "ZIP archive"],
    ["a file over 10 MB", new Uint8Array(MAXIMUM_TABLE_FILE_BYTES + 1), "the 10 MB limit"],
    ["text over 1 MB", new Uint8Array(2 ** 20 + 1), "the 1 MB limit"],
    ["20,001 rows", encodeLines(Array(20_001).fill("2701")), "more than 20000 rows"],
    ["sheets over 4 MB", zipSync({ "sheet1.xml": new Uint8Array(2 ** 22 + 1) }), "more than 4 MB"],
    [
      "a distant cell",
      createWorkbook({ Sheet1: Object.assign([], { 1_000_000: [1] }) }),
      "stray cells",
    ],
  ])("names the cause of refusing %s", async (_, bytes, message) => {
    await expect(parseChronographFile(bytes)).rejects.toThrow(message);
  });

  it("names a sheet with moved columns instead of skipping it", async () => {
    const header = GARMIN_HEADER.split(",");
    const workbook = createWorkbook({
      First: [header, [1, 2701]],
      Second: [
        ["Charge", ...header],
        [41.5, 1, 2750],
      ],
    });

    await expect(parseChronographFile(workbook)).rejects.toThrow(
      "Sheet “Second”. The columns headed in row 1 have been moved",
    );
  });

  it("refuses a workbook truncated anywhere after its signature", async () => {
    await assert(
      asyncProperty(integer({ min: 4, max: WORKBOOK.length - 1 }), async (length) => {
        await expect(parseChronographFile(WORKBOOK.slice(0, length))).rejects.toBeInstanceOf(
          TableFileError,
        );
      }),
    );
  });
});

import { strToU8, unzipSync, zipSync } from "fflate";

import { createWorkbook } from "../../../test/factories/workbook";
import { readTableFile } from ".";

const FORMAT = {
  isHeader: ([label]) => label === "Date",
  defaultDelimiter: ",",
  maximumTextMb: 10,
  maximumUnpackedMb: 20,
};

/** Style 1 has the built-in number format 22, a date with a time. */
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

const createWorkbookFromRows = (rowsXml) =>
  zipSync({
    ...unzipSync(createWorkbook({ Sheet1: [] })),
    "xl/styles.xml": strToU8(STYLES_XML),
    "xl/_rels/workbook.xml.rels": strToU8(
      `<Relationships>${[
        ["rId1", "worksheet", "worksheets/sheet1.xml"],
        ["rId2", "styles", "styles.xml"],
      ]
        .map(
          ([id, type, target]) =>
            `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
        )
        .join("")}</Relationships>`,
    ),
    "xl/worksheets/sheet1.xml": strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });

const readRows = async (bytes) => (await readTableFile(bytes, FORMAT))[0].rows;

describe("text", () => {
  it("reads a quoted note of several lines as one cell of one row", async () => {
    const rows = await readRows(
      strToU8('Date;Notes\r\n1 May;"low;\r\n\r\n2"" left"\r\n2 May;calm'),
    );

    expect(rows.slice(1)).toMatchObject([
      { rowNumber: 2, cells: ["1 May", 'low;\n\n2" left'] },
      { rowNumber: 3, cells: ["2 May", "calm"] },
    ]);
  });

  it.each([
    ["quoted", '1,"high 1""\n2,""\n3,"low 2""'],
    ["unquoted", '1,high 1"\n2,\n3,low 2"'],
  ])("keeps the rows between two unescaped inch marks in %s notes", async (_title, text) => {
    const rows = await readRows(strToU8(text));

    expect(rows.map(({ cells }) => cells[0])).toEqual(["1", "2", "3"]);
  });

  it("counts rows, not lines, against the row limit", async () => {
    expect(await readRows(strToU8('1 May,"a\nb\nc"\n'.repeat(8000)))).toHaveLength(8000);
  });
});

describe("a workbook", () => {
  // Day 45658 of a workbook is 1 January 2025.
  it.each([
    [45658, "2025-01-01"],
    [45658.7291666666, "2025-01-01 17:30:00"],
    [0.25, "06:00:00"],
  ])("gives the date cell %d as %s", async (value, expected) => {
    const bytes = createWorkbookFromRows(`<row r="1"><c r="A1" s="1"><v>${value}</v></c></row>`);

    expect(await readRows(bytes)).toMatchObject([{ cells: [expected] }]);
  });

  it.each([
    '<row r="99999999"/>',
    '<row r="1e8"></row>',
    '<row><c r="A99999999"/></row>',
    '<row r="900000"><c r="Z1"><v>1</v></c></row>',
  ])("is refused by its size if it has %s", async (rowsXml) => {
    await expect(readRows(createWorkbookFromRows(rowsXml))).rejects.toMatchObject({
      code: "tooManyCells",
    });
  });

  it("can end with the empty last row that LibreOffice writes", async () => {
    const rowsXml = '<row r="1"><c r="A1"><v>1</v></c></row><row r="1048576" ht="12.8"/>';

    expect(await readRows(createWorkbookFromRows(rowsXml))).toHaveLength(1);
  });
});

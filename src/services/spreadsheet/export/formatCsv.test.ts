import { formatCsv } from "./formatCsv";

const TABLE = {
  headings: ["Date", "Drop (MIL)", "Tag", "Notes"],
  rows: [[{ isoText: "2025-03-08" }, -4.7, undefined, '=1+1, 2" low']],
};

it("writes a BOM, CRLF line ends, plain numbers and escaped text", () => {
  expect(formatCsv(TABLE, ".")).toBe(
    `\uFEFFDate,Drop (MIL),Tag,Notes\r\n2025-03-08,-4.7,,"'=1+1, 2"" low"\r\n`,
  );
});

it("separates cells with semicolons where numbers have a decimal comma", () => {
  expect(formatCsv(TABLE, ",")).toContain('2025-03-08;"-4,7";;');
});

it("quotes text that another delimiter would split into a formula", () => {
  expect(formatCsv({ headings: ["Notes"], rows: [["calm;=1+1"]] }, ".")).toContain('"calm;=1+1"');
});

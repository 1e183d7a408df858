import { encodeLines } from "../../../test/factories/chronographFile";
import { CSV_VARIANTS } from "../../../test/factories/csvVariants";
import {
  RESAVED_SHOT_MARKER_LINES,
  SHOT_MARKER_LINES,
} from "../../../test/factories/shotMarkerFile";
import { parseShotMarkerFile } from "./parseShotMarkerFile";

const HEADER = "time,tags,id,score,temp C,x mm,y mm";

const parseLines = async (lines) => (await parseShotMarkerFile(encodeLines(lines))).strings;
const listScores = (strings) =>
  strings.map(({ shots }) => shots.map(({ score }) => score).join(" "));

it("reads one string per shooter, with the content of its title", async () => {
  const strings = await parseLines(SHOT_MARKER_LINES);

  expect(listScores(strings)).toEqual(["8 X 9", "10 8", "V 4"]);
  expect(strings[0]).toEqual({
    name: "Pairs",
    date: "2024-03-16",
    time: "13:53:24",
    face: "NRA Long Range FC",
    distance: { text: "1000", unit: "yd" },
    shooter: "R",
    shots: [
      { xMm: 300, yMm: 20, score: "8", isSighter: true },
      { xMm: 10.5, yMm: -20, score: "X", isSighter: false },
      { xMm: 200, yMm: 0, score: "9", isSighter: false },
    ],
  });
});

it.each(Object.keys(CSV_VARIANTS))("reads the same strings with %s", async (variantName) => {
  const content = CSV_VARIANTS[variantName](SHOT_MARKER_LINES.join("\n"));
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;

  expect((await parseShotMarkerFile(bytes)).strings).toEqual(await parseLines(SHOT_MARKER_LINES));
});

it.each([
  ["each header", RESAVED_SHOT_MARKER_LINES],
  ["one header", [...new Set(RESAVED_SHOT_MARKER_LINES)]],
])("separates the strings of a file without titles that has %s", async (_description, lines) => {
  const strings = await parseLines(lines);

  expect(listScores(strings)).toEqual(["8 X 9", "10 8", "V 4"]);
  expect(strings[0].distance).toBeUndefined();
});

it("reads the name of a title whose date column was deleted", async () => {
  const [string] = await parseLines(SHOT_MARKER_LINES.map((line) => line.replace(/^[^,]*,?/, "")));

  expect(string).toMatchObject({ name: "Pairs", date: undefined, face: "NRA Long Range FC" });
});

it.each([
  ["2024-03-16", "2024-03-16"],
  ["16-Mar-24", "2024-03-16"],
  ["16 March 2024", "2024-03-16"],
  ["3/16/2024", "2024-03-16"],
  ["16.03.2024", "2024-03-16"],
  ["03/04/2024", undefined],
  ["Feb 30 2024", undefined],
])("reads the date %s as %s", async (text, expectedDate) => {
  const [string] = await parseLines(
    SHOT_MARKER_LINES.map((line) => line.replace("Mar 16 2024", text)),
  );

  expect(string.date).toBe(expectedDate);
});

it("reads the older layout without its hidden shots and summary rows", async () => {
  const strings = await parseLines([
    "Jun 3 2021,Ladder,Target 1,300m,6-1X",
    ",time,id,tags,score,x (mm),y (mm),x (inch),y (inch)",
    ",9:00:01 am,1,,X,12.7,0,0.5,0",
    ",9:00:30 am,2,hidden,2,254,0,10,0",
    ",,,,avg:,12.7,0,0.5,0",
  ]);

  expect(strings).toMatchObject([
    { name: "Ladder", distance: { text: "300", unit: "m" }, shots: [{ xMm: 12.7, score: "X" }] },
  ]);
});

it.each([
  ["a position that is no number", [HEADER, ",,1,5,20,wide,3"], /^Row 2 has “wide”/],
  ["an unknown id", [HEADER, ",,Q1,5,20,1,3"], /^Row 2 has the id “Q1”/],
  ["another table", ["shot,velocity", "1,2750"], /export your saved strings as CSV/],
  ["a header alone", [HEADER], /export your saved strings as CSV/],
  ["a tar header", ["archive.txt".padEnd(257, "\0") + "ustar"], /\.tar archive.*as CSV/],
  ["a ZIP signature", ["PK\x03\x04"], /export your saved strings as CSV/],
  ["over 1 MB of text", [HEADER, "0".repeat(1024 * 1024)], /over the 1 MB limit/],
])("refuses a file with %s", async (_description, lines, expectedMessage) => {
  await expect(parseLines(lines)).rejects.toThrow(expectedMessage);
});

import {
  GARMIN_HEADER,
  parseLines,
  parseVelocities,
} from "../../../../test/factories/chronographFile";
import { createWorkbook } from "../../../../test/factories/workbook";
import { parseChronographFile } from "../parseChronographFile";

const TWO_CHARGES = ["41.0 gr: 2701 2705", "41.3 gr: 2720 2726"];

const formatSeries = ({ name, velocities }) =>
  `${name}: ${velocities.map((velocity) => velocity ?? "-").join(" ")}`;

const parseTable = async (...lines) => (await parseLines(...lines)).map(formatSeries);

describe("a row per shot", () => {
  it.each([
    "Charge,Velocity",
    "CHARGE WEIGHT (GR),SPEED (FPS)",
    "charge_gr,velocity_fps",
    "PowderCharge,MuzzleVelocity",
    "Load,MV",
    "Grains,FPS",
    "Weight,Vel.",
    "H4350 (gr),Chrono",
    "Ladung,V0",
    "Pulvermenge,Geschwindigkeit",
    "Pólvora,Velocidad",
  ])("is read under %s", async (header) => {
    expect(await parseTable(header, "41.0,2701", "41.0,2705", "41.3,2720", "41.3,2726")).toEqual(
      TWO_CHARGES,
    );
  });

  it.each([
    ["a round-robin", "Charge,Velocity / 41.0,2701 / 41.3,2720 / 41,2705 / 41.30 gr,2726"],
    ["merged charge cells", "Charge,Velocity / 41.0,2701 / ,2705 / 41.3,2720 / ,2726"],
    ["decimal commas", "Charge;Velocity / 41,0;2701,0 / 41,0;2705 / 41,3;2720 / 41,3;2726"],
    ["the charge last", "Shot,Speed,Charge / 1,2701,41 / 2,2705,41 / 3,2720,41.3 / 4,2726,41.3"],
    ["shot numbers", "Charge,Shot,Speed / 41,1,2701 / 41,2,2705 / 41.3,1,2720 / 41.3,2,2726"],
    ["load numbers", "Load,Weight,fps / 1,41,2701 / 1,41,2705 / 2,41.3,2720 / 2,41.3,2726"],
    ["a powder name", "Powder,Grains,fps / A,41,2701 / A,41,2705 / A,41.3,2720 / A,41.3,2726"],
    ["a bullet weight", "Bullet gr,gr,fps / 175,41,2701 / ,41,2705 / ,41.3,2720 / ,41.3,2726"],
    ["both units", "Charge,fps,m/s / 41,2701,823 / 41,2705,824 / 41.3,2720,829 / 41.3,2726,831"],
    ["downrange velocities", "Charge,V0,V1 / 41,2701,2699 / 41,2705 / 41.3,2720 / 41.3,2726"],
    ["summary rows", "Charge,MV / 41,2701 / 41,2705 / Avg,2703 / 41.3,2720 / 41.3,2726 / Max,2726"],
    ["a title", "Load test, velocities / Charge,MV / 41,2701 / 41,2705 / 41.3,2720 / 41.3,2726"],
  ])("is read with %s", async (_, text) => {
    expect(await parseTable(...text.split(" / "))).toEqual(TWO_CHARGES);
  });

  it("keeps a missed shot, and leaves out a charge that was not fired", async () => {
    expect(await parseTable("Charge,Velocity", "41.0,", "41.0,2705", "41.3,")).toEqual([
      "41.0 gr: - 2705",
    ]);
  });

  it("separates equal charges of two powders", async () => {
    expect(await parseTable("Powder,Charge,Velocity", "A,41.0,2701", "B,41.0,2605")).toEqual([
      "41.0 gr · A: 2701",
      "41.0 gr · B: 2605",
    ]);
  });
});

describe("a row per charge", () => {
  it.each([
    "Charge,V1,V2",
    "Load (gr),Shot 1,Shot 2",
    "Grains,#1,#2",
    "Powder,1st shot,2nd shot",
    "Charge,Velocity 1 (fps),Velocity 2 (fps)",
    "Charge,Velocity,Velocity",
    "Ladung,Schuss 1,Schuss 2",
  ])("is read under %s", async (header) => {
    expect(await parseTable(header, "41.0,2701,2705", "41.3,2720,2726")).toEqual(TWO_CHARGES);
  });

  it("orders the shots by the numbers of their columns", async () => {
    expect(await parseTable("V2,V1,Charge", "2705,2701,41.0", "2726,2720,41.3")).toEqual(
      TWO_CHARGES,
    );
  });

  it("skips a row of text", async () => {
    expect(
      await parseTable("Charge,V1,V2", "41,2701,2705", "Cleaned, then waited", "41.3,2720,2726"),
    ).toEqual(TWO_CHARGES);
  });

  it("does not take statistics for shots", async () => {
    expect(
      await parseTable("Charge,V1,V2,Avg velocity,SD (fps),Max fps", "41,2701,2705,2703,2.8,2705"),
    ).toEqual(["41.0 gr: 2701 2705"]);
  });

  it("reads a gap as a missed shot, and ends a row at its last reading", async () => {
    expect(await parseTable("Charge,V1,V2,V3", "41.0,2701,,2705", "41.3,2720,,")).toEqual([
      "41.0 gr: 2701 - 2705",
      "41.3 gr: 2720",
    ]);
  });

  it("names each series after its variant in a table without charges", async () => {
    expect(await parseTable("Lot,V1,V2", "4417,1071,1068", "3902,1080,1085")).toEqual([
      "4417: 1071 1068",
      "3902: 1080 1085",
    ]);
  });

  it("is read from a workbook with floating-point error", async () => {
    const grid = [
      ["Charge", "V1", "V2"],
      [41, 2701, 2705],
      [41.300000000000004, 2720, 2726],
    ];

    const { series } = await parseChronographFile(createWorkbook({ Ladder: grid }));

    expect(series.map(formatSeries)).toEqual(TWO_CHARGES);
  });
});

it.each([
  [["Charge,Velocity", "41.0,823"], null],
  [["Charge,Velocity (m/s)", "41.0,823"], "m/s"],
  [["Charge,VelocityFps", "41.0,2701"], "fps"],
  [["Charge,Velocity", "gr,m/s", "41.0,823"], "m/s"],
  [["Charge,V1,V2", "41.0,2701 fps,2705 fps"], "fps"],
])("finds the unit of %j", async (lines, expected) => {
  expect((await parseLines(...lines))[0].unit).toBe(expected);
});

it.each([
  [["Charge,Velocity", "41.0,2701", "4l.3,2720"], "Row 3: “4l.3” isn't a charge"],
  [["Charge,Velocity", ",2701", "41.3,2720"], "Row 2 has a velocity but no charge"],
  [["Charge,V1,V2", "41.0,2701,27O5"], "Row 2: “27O5” isn't a velocity"],
  [["Charge,Velocity", "41.0,823,4"], "Row 2: “4” has no heading"],
  [["Charge;V1;V2", "41.0;2701;2705;2710"], "Row 2: “2710” has no heading"],
  [["Charge,Velocity", "41.0,"], "no velocities under the headings in row 1"],
  [["Charge,MV,Chrono", "41.0,2701,2690"], "Both “MV” and “Chrono” hold velocities"],
])("names the cause of refusing %j", async (lines, message) => {
  await expect(parseLines(...lines)).rejects.toThrow(message);
});

it.each([
  ["a plain list", ["Load test, velocities", "823,4", "825"], [823.4, 825]],
  ["an export", ["Load test, velocities", GARMIN_HEADER, "1,2701"], [2701]],
  ["a semicolon export", ["Load test, velocities", "#;Speed (FPS)", "1;2701,5"], [2701.5]],
])("does not take the title of %s for a header", async (_, lines, expected) => {
  expect(await parseVelocities(...lines)).toEqual(expected);
});

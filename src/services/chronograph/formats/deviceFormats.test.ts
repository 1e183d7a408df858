import {
  GARMIN_HEADER,
  parseLines,
  parseVelocities,
} from "../../../../test/factories/chronographFile";
import { createWorkbook } from "../../../../test/factories/workbook";
import { parseChronographFile } from "..";

describe("Garmin Xero", () => {
  it("reads the title, the unit and the shots, but not the summary", async () => {
    const series = await parseLines(
      '\uFEFF"140 gr test"',
      `\uFEFF${GARMIN_HEADER}`,
      '1, 2701.5, -1.0, , 1:41:26\u202FPM, "" ',
      '2,"2,703.5",1.0,,13:42:00,',
      "-,,,",
      "AVERAGE SPEED,2702.5,,",
    );

    expect(series).toEqual([
      { name: "140 gr test", startTime: "13:41:26", unit: "fps", velocities: [2701.5, 2703.5] },
    ]);
  });

  it("joins an unquoted title that has commas", async () => {
    const [series] = await parseLines("Stutzen,.308, 42,5 gr,,", GARMIN_HEADER, "1,2701.5");

    expect(series.name).toBe("Stutzen,.308, 42,5 gr");
  });

  it.each([
    ["#,Vitesse (m/s),Δ MOY. (m/s)", "m/s"],
    ["№,Скорость (м/с),Δ сред. (м/с)", "m/s"],
    ["#,速度（米/秒）,Δ 平均（米/秒）", null],
  ])("reads the translated header %s", async (header, unit) => {
    expect(await parseLines(header, '1,"823,4","0,0"')).toEqual([
      { name: null, unit, velocities: [823.4] },
    ]);
  });

  it("keeps the shots after a note with an unescaped inch mark", async () => {
    const velocities = await parseVelocities(
      GARMIN_HEADER,
      '1,2701,,,,"high 1""',
      '2,2702,,,,""',
      "3,2703",
    );

    expect(velocities).toEqual([2701, 2702, 2703]);
  });

  it("ignores the further lines of a note", async () => {
    const velocities = await parseVelocities(
      GARMIN_HEADER,
      '1,2701,,,,"at',
      "100",
      'yards"',
      "2,2702",
    );

    expect(velocities).toEqual([2701, 2702]);
  });

  it("names each sheet's series after its title row", async () => {
    const header = GARMIN_HEADER.split(",");
    const { series } = await parseChronographFile(
      createWorkbook({
        Seco_10: [["Second load"], header, ["1", "2750.5"]],
        Notes: [["Cleaned the barrel"]],
        Firs_09: [["First load"], header, [1, 2701.5]],
      }),
    );

    expect(series).toEqual([
      { name: "Second load", unit: "fps", velocities: [2750.5] },
      { name: "First load", unit: "fps", velocities: [2701.5] },
    ]);
  });
});

describe("Athlon", () => {
  it("names the series after its sheet and skips the summary above the shots", async () => {
    const { series } = await parseChronographFile(
      createWorkbook({
        "260101093000000": [
          ["Average velocity", "801.0 MPS"],
          ["Session notes"],
          ["SHOT #", "SPEED (MPS)", "DEV/AVG (MPS)"],
          ["1", "800.5", "-0.5"],
          ["2", "801.5", "0.5"],
        ],
      }),
    );

    expect(series).toEqual([
      {
        name: "260101093000000",
        startTime: "2026-01-01 09:30:00",
        unit: "m/s",
        velocities: [800.5, 801.5],
      },
    ]);
  });
});

describe("LabRadar", () => {
  it("reads V0 from a report padded with NUL bytes", async () => {
    const series = await parseLines(
      "sep=;",
      "\0Series No;0042;;\0   ",
      "\0Units velocity;m/s;;\0   ",
      "Shot ID;V0;V10",
      "0001;801;795;",
      "0002;803;0;",
    );

    expect(series).toEqual([{ name: "0042", unit: "m/s", velocities: [801, 803] }]);
  });

  it("takes the unit of an LX report from its statistics", async () => {
    const series = await parseLines(
      "Series Number,7",
      "Stats - Average,2701.25,ft/s",
      "Shot Number,V0.00m,V9.00m",
      "1,2701.25,2684.10",
    );

    expect(series).toEqual([{ name: "7", unit: "fps", velocities: [2701.25] }]);
  });

  it("refuses a track file", async () => {
    await expect(parseLines("Time (s);Vel (fps);Dist (yd);SNR", "0;2701;0;-")).rejects.toThrow(
      "track of a single shot",
    );
  });
});

describe("MagnetoSpeed", () => {
  const createBlock = (...shotLines) => [
    "Series, 4, Shots:, 2",
    "Min,2701, Max,2705  ",
    "ES ,   4",
    "Series,Shot,Speed   ",
    ...shotLines,
    "----,----,----,---- ",
  ];

  it("keeps two series with the same number apart, each with its unit", async () => {
    const series = await parseLines(
      ...createBlock(" 4, 1, 2701, ft/s ", " 4, 2, 2705, ft/s "),
      ...createBlock(" 4, 1,  823, m/s "),
    );

    expect(series).toEqual([
      { name: "4", unit: "fps", velocities: [2701, 2705] },
      { name: "4", unit: "m/s", velocities: [823] },
    ]);
  });

  it("keeps a series whose header has an extra cell", async () => {
    const series = await parseLines(
      "Series,Shot,Speed,Notes",
      "3,1,2650,ft/s",
      "----,----",
      ...createBlock("4,1,2701,ft/s"),
    );

    expect(series).toMatchObject([{ unit: "fps", velocities: [2650] }, { velocities: [2701] }]);
  });

  it("names a header whose columns have moved", async () => {
    await expect(
      parseLines("Series,Load,Shot,Speed", "3,A,1,2650", ...createBlock("4,1,2701,ft/s")),
    ).rejects.toThrow("The columns headed in row 1 have been moved");
  });

  it("takes no unit from a note", async () => {
    expect(await parseLines("Shot,Speed,Notes", "1,1050,wind 3 m/s")).toMatchObject([
      { unit: null },
    ]);
  });

  it("omits a series without shots", async () => {
    expect(await parseLines(...createBlock(), ...createBlock("4,1,2701,ft/s"))).toHaveLength(1);
  });

  it("names an XFR series after its notes", async () => {
    expect(await parseLines("Notes,Second barrel", "Shot,Speed", "1, 2701, ft/s")).toEqual([
      { name: "Second barrel", unit: "fps", velocities: [2701] },
    ]);
  });

  it("refuses a series with two units", async () => {
    await expect(parseLines(...createBlock("4,1,2701,ft/s", "4,2,823,m/s"))).rejects.toThrow(
      "both fps and m/s",
    );
  });
});

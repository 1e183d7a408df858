import { CSV_VARIANTS } from "../../../../test/factories/csvVariants";
import { createWorkbook } from "../../../../test/factories/workbook";
import { parseSessionFile } from "./parseSessionFile";
import { readSessionTables } from "./readSessionTables";

const encodeLines = (...lines) => new TextEncoder().encode(lines.join("\n"));
const parseLines = (...lines) => parseSessionFile(encodeLines(...lines));

const parseDates = async (texts, fallbackOrder) => {
  const bytes = encodeLines("Date,Rounds", ...texts.map((text) => `${text},20`));
  return (await parseSessionFile(bytes, fallbackOrder)).sessions.map(({ date }) => date);
};

const ROW = '2025-03-08,Match rifle,Heath Range,46,175 gr match,"Windy, cold"';
const SESSION = {
  date: "2025-03-08",
  rifle: "Match rifle",
  venue: "Heath Range",
  roundCount: 46,
  ammunition: "175 gr match",
  notes: "Windy, cold",
};

describe("columns", () => {
  it.each([
    "Date,Rifle,Venue,Rounds,Ammunition,Notes",
    "SessionDate,Firearm,RangeName,RoundsFired,Ammo,Comments",
    "session_date,gun,location,rounds_fired,ammo_type,remarks",
    "DATE (dd/mm/yy),Weapon,Range,# of Rounds,Load,Note",
    "Datum,Waffe,Schießstand,Schüsse,Munition,Bemerkungen",
  ])("are detected in %s", async (header) => {
    expect(await parseLines(header, ROW)).toEqual({ sessions: [SESSION], rowErrors: [] });
  });

  it("do not take distances under Range for venues", async () => {
    const { sessions } = await parseLines("Date,Range,Rounds", "2025-03-08,600 yd,20");

    expect(sessions[0].venue).toBe("");
  });

  it("prefer a session's rounds to a running total", async () => {
    const { sessions } = await parseLines("Date,Total rounds,Rounds", "2025-03-08,1520,20");

    expect(sessions[0].roundCount).toBe(20);
  });

  it.each([
    ["unknown headings", ["Päivä;Laukaukset", "8.3.2025;46"], ["Päivä", "Laukaukset"]],
    ["no header", ["8.3.2025;46"], ["", ""]],
  ])("are left to the user in a table with %s", async (_, lines, headings) => {
    const [table] = await readSessionTables(encodeLines(...lines));

    expect(table).toMatchObject({ headings, rows: [{ cells: ["8.3.2025", "46"] }] });
  });
});

it.each(Object.entries(CSV_VARIANTS))("reads a log saved with %s", async (_, createVariant) => {
  const variant = createVariant(`Date,Rifle,Venue,Rounds,Ammo,Notes\n${ROW}`);

  expect(await parseSessionFile(Buffer.from(variant))).toEqual({
    sessions: [SESSION],
    rowErrors: [],
  });
});

it("reads every sheet of a workbook, and names the sheet of an unreadable row", async () => {
  const { sessions, rowErrors } = await parseSessionFile(
    createWorkbook({
      Spring: [
        ["Date", "Rounds"],
        ["27/04/2025", 20],
      ],
      Autumn: [
        ["Date", "Rounds"],
        ["05/10/2025", 30],
        ["Total", 50],
      ],
    }),
  );

  expect(sessions.map(({ date }) => date)).toEqual(["2025-04-27", "2025-10-05"]);
  expect(rowErrors).toMatchObject([{ sheetName: "Autumn", rowNumber: 3 }]);
});

describe("details", () => {
  const parseCells = async (headings, cells) =>
    (await parseLines(`Date;Rounds;${headings}`, `2025-03-08;20;${cells}`)).sessions[0];

  it.each([
    ["DISTANCE (YD)", "1,000", { text: "1000", unit: "yd" }],
    ["distance_m", "91,4", { text: "91.4", unit: "m" }],
    ["Distances (yd)", "300 m", { text: "300", unit: "m" }],
  ])("read %s with the cell %s", async (heading, cell, expectedDistance) => {
    expect((await parseCells(heading, cell)).details.distances).toEqual([expectedDistance]);
  });

  it("are not read under a heading without a unit", async () => {
    expect((await parseCells("Distance", "300")).details).toBeUndefined();
  });

  it.each([
    ["Distance (m)", "300 and 600", "Distance (m): 300 and 600"],
    ["Temperature (°C)", "mild", "Temperature (°C): mild"],
    [
      "Group distances (m);Group shots;Group sizes (mm)",
      "100;5;20 | 25",
      "Group distances (m): 100\nGroup shots: 5\nGroup sizes (mm): 20 | 25",
    ],
  ])("move to the notes if %s holds %s", async (headings, cells, notes) => {
    expect(await parseCells(headings, cells)).toMatchObject({ notes, details: undefined });
  });
});

describe("date order", () => {
  it("follows the one date that has no other reading", async () => {
    expect(await parseDates(["03/08/2025", "04/27/2025"])).toEqual(["2025-03-08", "2025-04-27"]);
  });

  it.each([
    ["could be swapped", ["03/08/2025", "04/05/2025"]],
    ["mix orders", ["27/04/2025", "04/28/2025", "03/08/2025"]],
    ["could start with the year", ["25-03-08", "25-04-12"]],
  ])("is not guessed if the dates %s", async (_, texts) => {
    await expect(parseDates(texts)).rejects.toMatchObject({ code: "ambiguousDates" });
  });

  it("follows fallbackOrder if the dates could be swapped", async () => {
    expect(await parseDates(["03/08/2025"], "dayFirst")).toEqual(["2025-08-03"]);
  });

  it("is not needed if a swap changes nothing", async () => {
    expect(await parseDates(["03/03/2025", "2025-04-05"])).toEqual(["2025-03-03", "2025-04-05"]);
  });
});

it.each([
  ["46.0", 46],
  ["46 rds", 46],
  ["1,200", 1200],
  ["1.200", 1200],
  ["0", 0],
])("reads the round count %s", async (text, roundCount) => {
  expect((await parseLines("Date;Rounds", `2025-03-08;${text}`)).sessions).toMatchObject([
    { roundCount },
  ]);
});

it.each([
  ["missingDate", ",20,,"],
  ["invalidDate", "2025-02-30,20,,"],
  ["missingRounds", "2025-03-08,,Rimfire,"],
  ["invalidRounds", "2025-03-08,2 boxes,,"],
  ["invalidRounds", "2025-03-08,2.5,,"],
  ["invalidRounds", "2025-03-08,-5,,"],
  ["nameTooLong", `2025-03-08,20,${"x".repeat(61)},`],
  ["notesTooLong", `2025-03-08,20,,${"x".repeat(5001)}`],
  ["extraCells", "2025-03-08,1,200,Rimfire,Calm"],
])("reports %s with the row's number, and reads the other rows", async (code, line) => {
  const result = await parseLines("Date,Rounds,Rifle,Notes", "", line, "2025-04-12,30,,");

  expect(result).toMatchObject({
    sessions: [{ roundCount: 30 }],
    rowErrors: [{ rowNumber: 3, code }],
  });
});

it("refuses more than 20,000 rows", async () => {
  const text = `Date,Rounds\n${"2025-03-08,20\n".repeat(20_001)}`;

  await expect(parseLines(text)).rejects.toMatchObject({ code: "tooManyRows" });
});

it("refuses a workbook of more than 20,000 rows", async () => {
  const bytes = createWorkbook({ Log: Array(20_001).fill([20]) });

  await expect(parseSessionFile(bytes)).rejects.toMatchObject({ code: "tooManyRows" });
});

it("refuses a table without dates", async () => {
  await expect(parseLines("Name,Price", "Sling,40")).rejects.toMatchObject({ code: "noSessions" });
});

import { createTestDatabase } from "../../../../test/factories/database";
import {
  addSession,
  addVenue,
  createSession,
  createSessionGroup,
} from "../../../../test/factories/log";
import { addProfile } from "../../../../test/factories/profile";
import { getLocalDateTime } from "../../../analytics";
import { getDisplayUnits } from "../../../units/unitSystem";
import { saveImportedLog, saveShootingSession } from "../../storage";
import { createSessionCsv } from "../export/createSessionCsv";
import { formatCsv } from "../export/formatCsv";
import { parseSessionFile } from "./parseSessionFile";
import { planSessionImport } from "./planSessionImport";

const HEADER = "Date,Rifle,Venue,Rounds,Ammo,Notes\n";

const listRecords = (database, collection) => [...database.getRecords(collection).values()];
const listSessions = (database) => listRecords(database, "shootingSessions");

const importText = async (database, text, rifleChoices = {}) => {
  const { sessions } = await parseSessionFile(new TextEncoder().encode(text));
  const records = {
    rifles: database.getRecords("rifles"),
    venues: database.getRecords("venues"),
    loads: database.getRecords("loads"),
    sessions: database.getRecords("shootingSessions"),
  };
  const choices = { rifles: new Map(Object.entries(rifleChoices)), venues: new Map() };
  const plan = planSessionImport(sessions, records, choices, database.services.createId);
  saveImportedLog(database, plan);
  return plan;
};

let database;

beforeEach(() => {
  database = createTestDatabase();
  addProfile(database);
  addVenue(database);
});

describe("names", () => {
  it("match a stored rifle, venue and load in any case", async () => {
    await importText(
      database,
      `${HEADER}2025-03-08,MATCH  rifle .308,heath range,46,175 GR match,`,
    );

    expect(listSessions(database)).toMatchObject([
      { rifleId: "rifle-1", venueId: "venue-1", loadId: "load-1", notes: "" },
    ]);
  });

  it("create one rifle, without a sight height, for all of their spellings", async () => {
    await importText(database, `${HEADER}2025-03-08,Rimfire,,46,,\n2025-03-09,RIMFIRE,,20,,`);

    const [, ...newRifles] = listRecords(database, "rifles");
    expect(newRifles.map(({ name, sightHeight }) => [name, sightHeight])).toEqual([
      ["Rimfire", undefined],
    ]);
  });

  it("follow the user's mapping", async () => {
    const text = `${HEADER}2025-03-08,The 308,,46,,\n2025-03-09,Borrowed,,20,,`;

    await importText(database, text, { "The 308": "rifle-1", Borrowed: "" });

    expect(listSessions(database).map(({ rifleId }) => rifleId)).toEqual(["rifle-1", undefined]);
    expect(database.getRecords("rifles").size).toBe(1);
  });
});

it("keeps ammunition that matches no load in the notes", async () => {
  await importText(database, `${HEADER}2025-03-08,Rimfire,,46,Club .22,Calm`);

  expect(listSessions(database)[0].notes).toBe("Calm\nAmmunition: Club .22");
});

it.each([
  ["2025-03-08", "2025-03-08T12:00"],
  ["2025-03-08T23:30:00-11:00", "2025-03-08T23:30"],
  ["2025-03-08T00:15:00+13:00", "2025-03-08T00:15"],
])("keeps the calendar day of %s", async (text, localDateTime) => {
  await importText(database, `${HEADER}${text},,,46,,`);

  expect(listSessions(database).map(getLocalDateTime)).toEqual([localDateTime]);
});

describe("a second import", () => {
  const ROW = "2025-03-08,The 308,Quarry Club,46,,\n";

  it("adds nothing, also without the first import's mapping", async () => {
    await importText(database, HEADER + ROW + ROW, { "The 308": "rifle-1" });

    const plan = await importText(database, HEADER + ROW + ROW);

    expect(plan).toMatchObject({ sessions: [], rifles: [], venues: [], duplicateCount: 2 });
  });

  it("adds nothing after the session was edited", async () => {
    await importText(database, HEADER + ROW);
    const [{ id, date }] = listSessions(database);
    saveShootingSession(database, id, { ...createSession({ date, roundCount: 50 }), venue: {} });

    expect((await importText(database, HEADER + ROW)).sessions).toEqual([]);
  });

  it("adds a further row that equals an imported one", async () => {
    await importText(database, HEADER + ROW);

    await importText(database, HEADER + ROW + ROW);

    expect(listSessions(database)).toHaveLength(2);
  });
});

it("does not repeat a session that was logged by hand, under a mapped name", async () => {
  addSession(database, { rifleId: "rifle-1" });

  const plan = await importText(database, `${HEADER}2024-03-16,The 308,,40,,`, {
    "The 308": "rifle-1",
  });

  expect(plan).toMatchObject({ sessions: [], duplicateCount: 1 });
});

describe.each([".", ","])("an export with the decimal separator %s", (decimalSeparator) => {
  const NOTES = '=1+1; 2" low,\nthen calm';
  const DETAILS = {
    distances: ["91.44", "1000"].map((text) => ({ text, unit: "m" })),
    groups: [createSessionGroup(54.5, 300), createSessionGroup(168, 600, 10)],
    conditions: {
      temperature: { text: "-2.5", unit: "°C" },
      pressure: { text: "1004.125", unit: "hPa" },
    },
  };
  let text;

  beforeEach(() => {
    addVenue(database, { name: "30-06" });
    addSession(database, { ...DETAILS, rifleId: "rifle-1", venueId: "venue-1", notes: NOTES });
    const units = getDisplayUnits({ unitSystem: "metric" });
    text = formatCsv(createSessionCsv(database, listSessions(database), units), decimalSeparator);
  });

  it("imports on another phone", async () => {
    const otherDatabase = createTestDatabase();

    const { rifles, venues } = await importText(otherDatabase, text);

    expect([rifles[0].name, venues[0].name]).toEqual(["Match rifle .308", "30-06"]);
    expect(listSessions(otherDatabase)).toMatchObject([
      { ...DETAILS, roundCount: 40, notes: NOTES },
    ]);
    expect(listSessions(otherDatabase).map(getLocalDateTime)).toEqual(["2024-03-16T10:30"]);
  });

  it("adds nothing on the same phone", async () => {
    expect(await importText(database, text)).toMatchObject({ sessions: [], duplicateCount: 1 });
  });
});

it("does not read an exported altitude of 10 ft as 3048 m", async () => {
  const session = createSession({ conditions: { altitude: { text: "10", unit: "ft" } } });
  const table = createSessionCsv(database, [session], getDisplayUnits({ unitSystem: "metric" }));

  const { sessions } = await importText(database, formatCsv(table, "."));

  expect(sessions[0].conditions).toEqual({ altitude: { text: "3.05", unit: "m" } });
});

import { range } from "d3-array";

import { createLoadTest } from "../../../../test/factories/loadTest";
import {
  createFieldEntry,
  createLocalTimestamp,
  createSession,
} from "../../../../test/factories/log";
import { createPlottedString } from "../../../../test/factories/scoredString";
import { listBarrelHistories, listShotBatches } from ".";

const RIFLE_ID = "rifle-1";
const RANGE_DAY = createLocalTimestamp("2024-03-16T10:30");

const indexRecords = (records = []) =>
  new Map(records.map((record, index) => [record.id ?? index, { rifleId: RIFLE_ID, ...record }]));

const createRounds = (roundCount, localDateTime = "2024-03-16T09:00", changes) =>
  createSession({
    id: undefined,
    roundCount,
    date: createLocalTimestamp(localDateTime),
    ...changes,
  });

const createShot = (changes) => createFieldEntry({ id: undefined, ...changes });

const createString = (readingCount) => ({
  loadId: "load-1",
  date: RANGE_DAY,
  readings: range(readingCount).map((index) => ({ isExcluded: index === 0 })),
});

const createOcw = (charges = range(3).map(() => ({ recordedAt: RANGE_DAY }))) =>
  createLoadTest({ startedAt: RANGE_DAY, charges });

const listHistories = ({
  sessions,
  scoredStrings,
  ocw,
  strings,
  fieldEntries,
  barrels,
  cleanings,
}) =>
  listBarrelHistories(
    RIFLE_ID,
    listShotBatches(RIFLE_ID, {
      loads: indexRecords([{ id: "load-1" }, { id: "load-2", rifleId: "rifle-2" }]),
      sessions: indexRecords(sessions),
      scoredStrings: indexRecords(scoredStrings),
      tests: indexRecords(ocw && [ocw.test]),
      storedCharges: indexRecords(ocw?.charges),
      velocityStrings: indexRecords(strings),
      fieldEntries: indexRecords(fieldEntries),
    }),
    { barrels: indexRecords(barrels), cleanings: indexRecords(cleanings) },
  );

const countRounds = (records) => listHistories(records)[0].roundCount;

describe("the round count", () => {
  it("adds the starting count, sessions, tests, strings and field shots", () => {
    const [{ roundCount, parts }] = listHistories({
      barrels: [{ id: RIFLE_ID, startingRoundCount: 500 }],
      sessions: [createRounds(3)],
      ocw: createOcw(),
      strings: [createString(10)],
      fieldEntries: [createShot()],
    });

    expect(parts.map((part) => part.roundCount)).toEqual([500, 3, 9, 10, 1]);
    expect(roundCount).toBe(523);
  });

  it("includes a miss but no observation", () => {
    expect(
      countRounds({
        fieldEntries: [createShot({ outcome: "miss" }), createShot({ outcome: "observation" })],
      }),
    ).toBe(1);
  });

  it("includes only the entered shots of an unsaved charge", () => {
    const ocw = createOcw([{ recordedAt: RANGE_DAY }, { shots: [{ velocity: 800 }] }]);

    expect(countRounds({ ocw })).toBe(4);
  });

  it("excludes other rifles", () => {
    expect(
      countRounds({
        sessions: [createRounds(40, undefined, { rifleId: "rifle-2" })],
        strings: [createString(5), { ...createString(10), loadId: "load-2" }],
        fieldEntries: [createShot({ rifleId: "rifle-2" })],
      }),
    ).toBe(5);
  });
});

describe("a session", () => {
  it("includes the tests and strings of its day", () => {
    const [{ roundCount, parts }] = listHistories({
      sessions: [createRounds(19)],
      ocw: createOcw(),
      strings: [createString(10)],
    });

    expect(roundCount).toBe(19);
    expect(parts.map((part) => part.duplicateRoundCount)).toEqual([0, 0, 9, 10, 0]);
  });

  it("includes no more shots than it has rounds", () => {
    expect(
      countRounds({ sessions: [createRounds(12)], ocw: createOcw(), strings: [createString(10)] }),
    ).toBe(21);
  });

  it("includes no test of another day", () => {
    expect(
      countRounds({ sessions: [createRounds(40, "2024-03-15T23:59")], ocw: createOcw() }),
    ).toBe(49);
  });

  it("has the day of the time zone in which it was shot", () => {
    const sessions = [createRounds(40, "2024-03-15T20:00Z", { utcOffsetMinutes: 780 })];
    const strings = [
      { ...createString(10), date: "2024-03-16T03:00:00.000Z", utcOffsetMinutes: 780 },
    ];

    expect(countRounds({ sessions, strings })).toBe(40);
  });

  it("includes only the field shots at its venue", () => {
    expect(
      countRounds({
        sessions: [createRounds(20, undefined, { venueId: "venue-1" })],
        fieldEntries: [
          createShot({ venueId: "venue-1" }),
          createShot({ venueId: "venue-2" }),
          createShot(),
        ],
      }),
    ).toBe(22);
  });
});

describe("maintenance", () => {
  const sessions = [
    createRounds(10, "2024-03-01T10:00"),
    createRounds(20, "2024-03-08T10:00"),
    createRounds(40, "2024-03-08T15:00"),
  ];
  const cleanings = ["2024-03-08T12:00", "2024-03-02T12:00"].map((time) => ({
    date: createLocalTimestamp(time),
  }));

  it("counts the rounds between cleanings and since the last", () => {
    const [history] = listHistories({ sessions, cleanings });

    expect(history.cleaningIntervals.map(({ roundCount }) => roundCount)).toEqual([20, 10]);
    expect(history.roundCountSinceCleaning).toBe(40);
  });

  it.each([
    ["scored after it", "2024-03-08T14:00", false, 12],
    ["scored before it", "2024-03-08T11:00", false, 0],
    ["copied from paper that evening", "2024-03-08T20:00", true, 0],
    ["copied from paper the next day", "2024-03-09T09:00", false, 0],
  ])(
    "counts since a cleaning within a session, for a string %s",
    (_, localDateTime, isAlreadyCounted, expectedCount) => {
      const startedAt = createLocalTimestamp(localDateTime);

      const [history] = listHistories({
        sessions: [createRounds(30, "2024-03-08T10:00", { id: "session-1" })],
        scoredStrings: [
          createPlottedString(Array(12).fill([0, 0]), { startedAt, isAlreadyCounted }),
        ],
        cleanings,
      });

      expect(history).toMatchObject({ roundCount: 30, roundCountSinceCleaning: expectedCount });
    },
  );

  it("leaves earlier rounds and cleanings with the replaced barrel", () => {
    const barrels = [{ date: createLocalTimestamp("2024-03-08T13:00"), startingRoundCount: 2 }];

    expect(listHistories({ sessions, cleanings, barrels })).toMatchObject([
      { ordinal: 2, roundCount: 42, cleaningIntervals: [], roundCountSinceCleaning: undefined },
      { ordinal: 1, roundCount: 30, cleaningIntervals: [{}, {}], roundCountSinceCleaning: 0 },
    ]);
  });
});

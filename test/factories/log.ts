import { saveRecord } from "../../src/services/storage";

/** A timestamp from a date and time in the time zone of the test run. */
export const createLocalTimestamp = (localDateTime) => new Date(localDateTime).toISOString();

export const createSessionGroup = (sizeMm, distanceM, shotCount = 5) => ({
  size: { text: String(sizeMm), unit: "mm" },
  distance: { text: String(distanceM), unit: "m" },
  shotCount,
});

const createVenue = (overrides) => ({
  id: "venue-1",
  name: "Heath Range",
  type: "range",
  notes: "",
  ...overrides,
});

export const createSession = (overrides) => ({
  id: "session-1",
  date: createLocalTimestamp("2024-03-16T10:30"),
  roundCount: 40,
  distances: [],
  groups: [],
  conditions: {},
  notes: "",
  photoNames: [],
  ...overrides,
});

export const createFieldEntry = (overrides) => ({
  id: "entry-1",
  time: createLocalTimestamp("2024-03-16T17:05"),
  outcome: "hit",
  note: "",
  ...overrides,
});

export const addVenue = (database, overrides) =>
  saveRecord(database, "venues", createVenue(overrides));

export const addSession = (database, overrides) =>
  saveRecord(database, "shootingSessions", createSession(overrides));

export const addFieldEntry = (database, overrides) =>
  saveRecord(database, "fieldEntries", createFieldEntry(overrides));

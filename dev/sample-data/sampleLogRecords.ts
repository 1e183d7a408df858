import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import type { Quantity } from "../../src/units";
import type { SessionGroup, ShootingSession, Venue } from "../../src/validation";
import { MEASURED_SESSION_GROUP, SESSION_PHOTO_NAME } from "./sampleMeasurements";

export const createTimestamp = (ageDays: number, hours: number, minutes: number): string =>
  set(subDays(new Date(), ageDays), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();

export const createDistance = (distanceM: number): Quantity<"m"> => ({
  text: String(distanceM),
  unit: "m",
});

const createGroup = (distanceM: number, shotCount: number, sizeMm: number): SessionGroup => ({
  distance: createDistance(distanceM),
  shotCount,
  size: { text: String(sizeMm), unit: "mm" },
});

export const SAMPLE_VENUES: Venue[] = [
  {
    id: "heath-venue",
    name: "Heath Range",
    type: "range",
    maximumDistance: createDistance(1100),
    coordinates: { latitude: "51.3105", longitude: "-0.6572" },
    notes: "Sign in at the range office. The flags under-read a wind from the left.",
  },
  {
    id: "quarry-venue",
    name: "Quarry Club",
    type: "range",
    maximumDistance: createDistance(200),
    coordinates: { latitude: "51.2231", longitude: "-0.4410" },
    notes: "",
  },
  { id: "wood-venue", name: "North Wood", type: "field", notes: "High seat on the east ride." },
];

const MATCH_PROFILE = { rifleId: "match-rifle", loadId: "match-load" };
const NO_DETAILS = { groups: [], conditions: {}, notes: "", photoNames: [] };

export const SAMPLE_SESSIONS: ShootingSession[] = [
  {
    ...NO_DETAILS,
    ...MATCH_PROFILE,
    id: "heath-session",
    date: createTimestamp(3, 10, 30),
    venueId: "heath-venue",
    roundCount: 46,
    distances: [300, 600].map(createDistance),
    groups: [createGroup(300, 5, 54), createGroup(300, 5, 71), createGroup(600, 10, 168)],
    conditions: {
      windSpeed: { text: "4.0", unit: "m/s" },
      windDirection: { text: "90", unit: "°" },
      temperature: { text: "6", unit: "°C" },
      pressure: { text: "1004", unit: "hPa" },
      humidity: { text: "78", unit: "%" },
    },
    notes: "Came up 4.8 MIL at 600 m, one click over the solver. The wind dropped after noon.",
  },
  {
    ...NO_DETAILS,
    ...MATCH_PROFILE,
    id: "zero-check-session",
    date: createTimestamp(7, 14, 0),
    venueId: "quarry-venue",
    roundCount: 21,
    distances: [createDistance(100)],
    groups: [MEASURED_SESSION_GROUP],
    notes: "Zero check after remounting the scope.",
    photoNames: [SESSION_PHOTO_NAME, "session-target-2.png"],
  },
  {
    ...NO_DETAILS,
    id: "air-session",
    date: createTimestamp(21, 9, 15),
    venueId: "wood-venue",
    rifleId: "air-rifle",
    loadId: "air-load",
    roundCount: 120,
    distances: [10, 25, 40, 50].map(createDistance),
  },
  {
    ...NO_DETAILS,
    id: "stalking-session",
    date: createTimestamp(28, 11, 0),
    venueId: "quarry-venue",
    rifleId: "stalking-rifle",
    loadId: "stalking-load",
    roundCount: 12,
    distances: [createDistance(100)],
    groups: [createGroup(100, 3, 27.3)],
  },
];

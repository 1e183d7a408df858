import { range } from "d3-array";
import { addMinutes } from "date-fns/addMinutes";

import { type Database, saveRecords } from "../../src/services/storage";
import type { ScoredString, ShootingSession } from "../../src/validation";
import { createDistance, SAMPLE_SESSIONS } from "./sampleLogRecords";

const SIGHTER_COUNT = 2;

/** x and y in mm, and the windage in clicks, of two sighters and ten shots at 600 m. */
const SHOTS_AT_600_M = [
  [-245, 90, 8],
  [-95, 15, 10],
  [30, -25, 11],
  [128, 55, 11],
  [228, -30, 11],
  [-22, 68, 9],
  [-70, -102, 9],
  [-150, 20, 9],
  [18, -178, 10],
  [62, 24, 11],
  [-48, -30, 11],
  [55, 118, 11],
];

const COURSES = [
  { distanceM: 300, elevation: 15, spreadFactor: 1.2, firedCount: 12 },
  { distanceM: 600, elevation: 48, spreadFactor: 1, firedCount: 12, name: "Club championship" },
  { distanceM: 600, elevation: 48, spreadFactor: 0.9, firedCount: 7 },
];

const createString = (session: ShootingSession, courseIndex: number): ScoredString => {
  const { distanceM, elevation, spreadFactor, firedCount, name } = COURSES[courseIndex];
  const scale = (spreadFactor * distanceM) / 600;
  const shots = SHOTS_AT_600_M.slice(0, firedCount).map(([x, y, windage], index) => ({
    role: index < SIGHTER_COUNT ? ("sighter" as const) : ("counting" as const),
    impact: { x: Math.round(x * scale), y: Math.round(y * scale) },
    setting: { windage: Math.round(windage * scale), elevation },
  }));

  return {
    id: `${session.id}-string-${courseIndex}`,
    sessionId: session.id,
    startedAt: addMinutes(session.date, 40 * courseIndex).toISOString(),
    name,
    discipline: "targetRifle",
    faceDistanceM: distanceM,
    distance: createDistance(distanceM),
    sighterCount: SIGHTER_COUNT,
    countingShotCount: SHOTS_AT_600_M.length - SIGHTER_COUNT,
    clickValue: { text: "0.1", unit: "MIL" },
    shots,
    nextSetting: shots[firedCount - 1].setting,
    isAlreadyCounted: true,
    isFinished: firedCount === SHOTS_AT_600_M.length,
  };
};

/** As from a ShotMarker file, which has no sight settings. */
const createImportedString = (session: ShootingSession): ScoredString => {
  const string = createString(session, 1);
  return {
    ...string,
    id: "imported-string",
    startedAt: addMinutes(session.date, 20).toISOString(),
    name: "ShotMarker, lane 7",
    discipline: "fClass",
    shots: string.shots.map(({ role, impact }) => ({ role, impact })),
  };
};

/** Needs the sample log. Its first session gets each course, and each generated copy of it two. */
export const addSampleScoredStrings = (database: Database): void => {
  const [matchSession] = SAMPLE_SESSIONS;
  const strings = [...database.getRecords("shootingSessions").values()]
    .filter(({ notes }) => notes === matchSession.notes)
    .flatMap((session) =>
      range(session.id === matchSession.id ? COURSES.length : 2).map((courseIndex) =>
        createString(session, courseIndex),
      ),
    );
  saveRecords(database, "scoredStrings", [...strings, createImportedString(matchSession)]);
};

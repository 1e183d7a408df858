import { group, rollup, sum } from "d3-array";

import {
  type ChargeResult,
  type FieldEntry,
  getTestTimestamp,
  type Load,
  type LoadTest,
  type ScoredString,
  type ShootingSession,
  type VelocityString,
} from "../../../validation";
import { isChargeSaved, isShotEntered } from "../../load-development";
import { getLocalDayIndex } from "../../log/logRecord";
import { sumRounds } from "../../log/sumRounds";

export const SHOT_SOURCES = ["sessions", "tests", "strings", "fieldShots"] as const;
export type ShotSource = (typeof SHOT_SOURCES)[number];

/** Rounds that were fired at one time. */
export type ShotBatch = {
  source: ShotSource;
  date: string;
  utcOffsetMinutes?: number;
  venueId?: string;
  roundCount: number;
};

type ShotRecords = {
  loads: ReadonlyMap<string, Load>;
  sessions: ReadonlyMap<string, ShootingSession>;
  scoredStrings: ReadonlyMap<string, ScoredString>;
  tests: ReadonlyMap<string, LoadTest>;
  storedCharges: ReadonlyMap<string, ChargeResult>;
  velocityStrings: ReadonlyMap<string, VelocityString>;
  fieldEntries: ReadonlyMap<string, FieldEntry>;
};

/** Every shot of a saved charge was fired, also one that left neither a reading nor a hole. */
const countFiredShots = (charge: ChargeResult): number =>
  isChargeSaved(charge) ? charge.shots.length : charge.shots.filter(isShotEntered).length;

const createBatch = (
  source: ShotSource,
  { date, utcOffsetMinutes, venueId }: Omit<ShotBatch, "source" | "roundCount">,
  roundCount: number,
): ShotBatch => ({ source, date, utcOffsetMinutes, venueId, roundCount });

/** A string that was scored as it was shot has its own time, because a cleaning can precede it. */
const splitSession = (
  session: ShootingSession,
  strings: readonly ScoredString[] = [],
): ShotBatch[] => {
  const getDayIndex = (date: string): number => getLocalDayIndex(date, session.utcOffsetMinutes);
  const stringBatches = strings
    .filter(({ isAlreadyCounted }) => !isAlreadyCounted)
    .filter(({ startedAt }) => getDayIndex(startedAt) === getDayIndex(session.date))
    .map(({ startedAt, shots }) =>
      createBatch("sessions", { ...session, date: startedAt }, shots.length),
    );
  const otherRoundCount = session.roundCount - sumRounds(stringBatches);
  return [createBatch("sessions", session, otherRoundCount), ...stringBatches];
};

/** Every record of shots from the rifle. A session can hold the same shots as another batch. */
export const listShotBatches = (rifleId: string, records: ShotRecords): ShotBatch[] => {
  const hasRifleLoad = ({ loadId }: { loadId: string }): boolean =>
    records.loads.get(loadId)?.rifleId === rifleId;
  const shotCountsByTestId = rollup(
    records.storedCharges.values(),
    (charges) => sum(charges, countFiredShots),
    ({ testId }) => testId,
  );
  const stringsBySessionId = group(records.scoredStrings.values(), ({ sessionId }) => sessionId);

  return [
    ...[...records.sessions.values()]
      .filter((session) => session.rifleId === rifleId)
      .flatMap((session) => splitSession(session, stringsBySessionId.get(session.id))),
    ...[...records.tests.values()]
      .filter(hasRifleLoad)
      .map((test) =>
        createBatch(
          "tests",
          { date: getTestTimestamp(test) },
          shotCountsByTestId.get(test.id) ?? 0,
        ),
      ),
    ...[...records.velocityStrings.values()]
      .filter(hasRifleLoad)
      .map((velocityString) =>
        createBatch("strings", velocityString, velocityString.readings.length),
      ),
    ...[...records.fieldEntries.values()]
      .filter((entry) => entry.rifleId === rifleId && entry.outcome !== "observation")
      .map(({ time, utcOffsetMinutes, venueId }) =>
        createBatch("fieldShots", { date: time, utcOffsetMinutes, venueId }, 1),
      ),
  ];
};

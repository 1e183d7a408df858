import { rollup, sum } from "d3-array";

import {
  type ChargeResult,
  type FieldEntry,
  getTestTimestamp,
  type Load,
  type LoadTest,
  type ShootingSession,
  type VelocityString,
} from "../../../validation";
import { isChargeSaved, isShotEntered } from "../../load-development";

export const SHOT_SOURCES = ["sessions", "tests", "strings", "fieldShots"] as const;
export type ShotSource = (typeof SHOT_SOURCES)[number];

/** The rounds of one record. */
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

/** Every record of shots from the rifle. A session can hold the same shots as another batch. */
export const listShotBatches = (rifleId: string, records: ShotRecords): ShotBatch[] => {
  const hasRifleLoad = ({ loadId }: { loadId: string }): boolean =>
    records.loads.get(loadId)?.rifleId === rifleId;
  const shotCountsByTestId = rollup(
    records.storedCharges.values(),
    (charges) => sum(charges, countFiredShots),
    ({ testId }) => testId,
  );

  return [
    ...[...records.sessions.values()]
      .filter((session) => session.rifleId === rifleId)
      .map((session) => createBatch("sessions", session, session.roundCount)),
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

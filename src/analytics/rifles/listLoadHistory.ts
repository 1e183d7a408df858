import { descending, sort } from "d3-array";

import {
  getTestTimestamp,
  type Load,
  type LoadTest,
  type ShootingSession,
  type VelocityString,
} from "../../validation";
import type { LoadShotRecords } from "./measureLoad";

export type LoadHistoryEntry =
  | { kind: "session"; record: ShootingSession }
  | { kind: "string"; record: VelocityString }
  | { kind: "test"; record: LoadTest };

const getTimestamp = (entry: LoadHistoryEntry): string =>
  entry.kind === "test" ? getTestTimestamp(entry.record) : entry.record.date;

/** The records of `load`, and the test from which it was created, from newest to oldest. */
export const listLoadHistory = (
  load: Load,
  { sessions, strings, tests, storedCharges }: LoadShotRecords,
): LoadHistoryEntry[] => {
  const sourceTestId = load.sourceChargeId && storedCharges.get(load.sourceChargeId)?.testId;
  const entries: LoadHistoryEntry[] = [
    ...[...sessions.values()].map((record) => ({ kind: "session" as const, record })),
    ...[...strings.values()].map((record) => ({ kind: "string" as const, record })),
    ...[...tests.values()].map((record) => ({ kind: "test" as const, record })),
  ];

  return sort(
    entries.filter(({ record }) => record.loadId === load.id || record.id === sourceTestId),
    (first, second) => descending(getTimestamp(first), getTimestamp(second)),
  );
};

import { group, sort } from "d3-array";

import { getLocalDayIndex } from "../../log/logRecord";
import { sumRounds } from "../../log/sumRounds";
import type { ShotBatch } from "./listShotBatches";

const listDuplicatesOfDay = (batches: readonly ShotBatch[]): ShotBatch[] => {
  const sessions = batches.filter(({ source }) => source === "sessions");
  if (sessions.length === 0) return [];

  const isAtSessionVenue = ({ venueId }: ShotBatch): boolean =>
    venueId !== undefined && sessions.some((session) => session.venueId === venueId);
  const candidates = batches.filter((batch) =>
    batch.source === "fieldShots" ? isAtSessionVenue(batch) : batch.source !== "sessions",
  );

  const duplicates: ShotBatch[] = [];
  let remainingRoundCount = sumRounds(sessions);
  for (const batch of sort(candidates, ({ roundCount }) => -roundCount)) {
    if (batch.roundCount > remainingRoundCount) continue;
    remainingRoundCount -= batch.roundCount;
    duplicates.push(batch);
  }
  return duplicates;
};

/**
 * The `batches` of one rifle that its sessions already count: the tests and strings of the same
 * local day, and that day's field shots at a session's venue, as far as the sessions' rounds suffice.
 */
export const findDuplicateBatches = (batches: readonly ShotBatch[]): Set<ShotBatch> => {
  const batchesByDay = group(batches, ({ date, utcOffsetMinutes }) =>
    getLocalDayIndex(date, utcOffsetMinutes),
  );
  return new Set([...batchesByDay.values()].flatMap(listDuplicatesOfDay));
};

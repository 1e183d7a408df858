import { descending, rollup, sort, sum } from "d3-array";

import { convertQuantity } from "../../../units";
import type { ScoredString, ShootingSession, SightSetting } from "../../../validation";
import { calculatePossibleTotal, calculateScoreTotal } from "./scoreTotal";

export type SessionString = { string: ScoredString; session: ShootingSession };

/** The strings that belong to `sessions`, newest first. */
export const listSessionStrings = (
  strings: Iterable<ScoredString>,
  sessions: readonly ShootingSession[],
): SessionString[] => {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return [...strings]
    .flatMap((string) => {
      const session = sessionsById.get(string.sessionId);
      return session ? { string, session } : [];
    })
    .sort(
      (first, second) =>
        descending(first.session.date, second.session.date) ||
        descending(first.string.startedAt, second.string.startedAt),
    );
};

/** The shots of the session's strings, with their sighters. */
export const countSessionShots = (strings: Iterable<ScoredString>, sessionId: string): number =>
  sum(strings, (string) => (string.sessionId === sessionId ? string.shots.length : 0));

/** The rounds of `session` that none of its strings accounts for. */
export const countTypedRounds = (
  strings: Iterable<ScoredString>,
  session: ShootingSession,
): number => session.roundCount - countSessionShots(strings, session.id);

/** `string` has at least one shot that counts. */
export const calculateScorePercent = (string: ScoredString): number =>
  (100 * calculateScoreTotal(string).points) / calculatePossibleTotal(string).points;

export type LastElevation = SessionString & { setting: SightSetting };

const getDistanceM = ({ string }: SessionString): number => convertQuantity(string.distance, "m");

/** The setting of the last shot of each rifle at each distance. `entries` are newest first. */
export const listLastElevations = (entries: readonly SessionString[]): LastElevation[] => {
  const elevations = entries.flatMap((entry) => {
    const setting = entry.string.shots.findLast((shot) => shot.setting)?.setting;
    return setting ? { ...entry, setting } : [];
  });
  const lastElevations = rollup(
    elevations,
    ([newest]) => newest,
    (entry) => `${entry.session.rifleId}/${getDistanceM(entry)}`,
  );
  return sort(lastElevations.values(), getDistanceM);
};

/** `entries` are those of one rifle, newest first. */
export const findLastElevation = (
  entries: readonly SessionString[],
  distance: ScoredString["distance"],
): LastElevation | undefined =>
  listLastElevations(entries).find(
    (entry) => getDistanceM(entry) === convertQuantity(distance, "m"),
  );

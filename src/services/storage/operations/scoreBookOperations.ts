import { difference, filter } from "d3-array";

import { countSessionShots, countTypedRounds } from "../../../analytics";
import { convertQuantity } from "../../../units";
import {
  MAXIMUM_SESSION_DISTANCE_COUNT,
  type NewScoredString,
  ROUND_COUNT_RULE,
  type ScoredString,
  type ShootingSession,
  type StringSessionValues,
} from "../../../validation";
import { type Database, defineTransaction } from "../database";
import { deleteRecord } from "../deleteRecord";
import { saveRecord } from "../saveRecords";
import { resolveVenueId } from "./logOperations";

const getSession = (database: Database, sessionId: string): ShootingSession => {
  const session = database.getRecords("shootingSessions").get(sessionId);
  if (!session) throw new Error(`sessionId ${sessionId} is not in shootingSessions`);
  return session;
};

const countAddedRounds = (string: ScoredString | undefined): number =>
  string && !string.isAlreadyCounted ? string.shots.length : 0;

const getDistanceM = (distance: ScoredString["distance"]): number => convertQuantity(distance, "m");

const listFiredDistances = (
  strings: readonly (ScoredString | undefined)[],
): ShootingSession["distances"] =>
  strings.flatMap((string) => (string?.shots.length ? string.distance : []));

/** Updates a session's round count and distances after one of its strings was stored or deleted. */
const updateSession = (
  database: Database,
  sessionId: string,
  { previous, current }: { previous?: ScoredString; current?: ScoredString },
): void => {
  const session = getSession(database, sessionId);
  const strings = filter(
    database.getRecords("scoredStrings").values(),
    (string) => string.sessionId === sessionId,
  );
  const shotCount = countSessionShots(strings, sessionId);
  const roundCountChange = countAddedRounds(current) - countAddedRounds(previous);
  const roundCount = Math.max(session.roundCount + roundCountChange, shotCount);

  // Typed rounds can have been fired at any distance.
  const unusedDistancesM = difference(
    roundCount > shotCount ? [] : listFiredDistances([previous]).map(getDistanceM),
    listFiredDistances(strings).map(getDistanceM),
  );
  const keptDistances = session.distances.filter(
    (distance) => !unusedDistancesM.has(getDistanceM(distance)),
  );
  const newDistances = listFiredDistances([current]).filter(
    (distance) => !keptDistances.map(getDistanceM).includes(getDistanceM(distance)),
  );

  saveRecord(database, "shootingSessions", {
    ...session,
    roundCount: Math.min(roundCount, ROUND_COUNT_RULE.maximum),
    distances: [...keptDistances, ...newDistances].slice(0, MAXIMUM_SESSION_DISTANCE_COUNT),
  });
};

/** Adds or replaces `string`. */
export const saveScoredString = defineTransaction((database, string: ScoredString): void => {
  const previous = database.getRecords("scoredStrings").get(string.id);
  saveRecord(database, "scoredStrings", string);
  updateSession(database, string.sessionId, { previous, current: string });
});

const addEmptySession = (database: Database, values: StringSessionValues): string => {
  const sessionId = database.services.createId();
  saveRecord(database, "shootingSessions", {
    ...values,
    id: sessionId,
    venueId: resolveVenueId(database, values.venue, "range"),
    roundCount: 0,
    distances: [],
    groups: [],
    conditions: {},
    notes: "",
    photoNames: [],
  });
  return sessionId;
};

/** Adds `newStrings` to the session that `values` names, or to a new one. */
export const addScoredStrings = defineTransaction(
  (
    database,
    values: StringSessionValues,
    newStrings: readonly NewScoredString[],
  ): ScoredString[] => {
    const session = getSession(database, values.sessionId || addEmptySession(database, values));
    const rifle = database.getRecords("rifles").get(session.rifleId ?? "");
    const hasTypedRounds =
      countTypedRounds(database.getRecords("scoredStrings").values(), session) > 0;
    const strings = newStrings.map((newString) => ({
      ...newString,
      sessionId: session.id,
      clickValue: rifle?.clickValue ?? database.store.getState().preferences.defaultClickValue,
      isAlreadyCounted: hasTypedRounds && values.isAlreadyCounted,
    }));

    strings.forEach((string) => saveScoredString(database, string));
    return strings;
  },
);

/** Deletes `string` and the rounds that it added to its session. */
export const deleteScoredString = defineTransaction((database, string: ScoredString): void => {
  deleteRecord(database, "scoredStrings", string.id);
  updateSession(database, string.sessionId, { previous: string });
});

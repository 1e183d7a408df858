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

/** `session` with `change` more rounds, and never fewer than its stored strings have shots. */
const changeRoundCount = (
  database: Database,
  session: ShootingSession,
  change: number,
): ShootingSession => {
  const shotCount = countSessionShots(database.getRecords("scoredStrings").values(), session.id);
  const roundCount = Math.max(session.roundCount + change, shotCount);
  return { ...session, roundCount: Math.min(roundCount, ROUND_COUNT_RULE.maximum) };
};

const includeDistance = (session: ShootingSession, { distance }: ScoredString): ShootingSession => {
  const { distances } = session;
  const distanceM = convertQuantity(distance, "m");
  const isListed = distances.some((listed) => convertQuantity(listed, "m") === distanceM);
  return isListed || distances.length === MAXIMUM_SESSION_DISTANCE_COUNT
    ? session
    : { ...session, distances: [...distances, distance] };
};

/** Adds or replaces `string`, and updates the round count and the distances of its session. */
export const saveScoredString = defineTransaction((database, string: ScoredString): void => {
  const previousString = database.getRecords("scoredStrings").get(string.id);
  const roundCountChange = countAddedRounds(string) - countAddedRounds(previousString);
  saveRecord(database, "scoredStrings", string);

  const session = changeRoundCount(
    database,
    getSession(database, string.sessionId),
    roundCountChange,
  );
  const hasShots = string.shots.length > 0;
  saveRecord(database, "shootingSessions", hasShots ? includeDistance(session, string) : session);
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
  const session = getSession(database, string.sessionId);
  saveRecord(
    database,
    "shootingSessions",
    changeRoundCount(database, session, -countAddedRounds(string)),
  );
});

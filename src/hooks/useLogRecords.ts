import { createNewestFirstSelector, filterSessions } from "../analytics";
import type { Database } from "../services/storage";
import type { SessionFilter } from "../types";
import type { FieldEntry, ShootingSession } from "../validation";
import { useRecords } from "./useDatabase";

const selectSessions = createNewestFirstSelector<ShootingSession>();
const selectFieldEntries = createNewestFirstSelector<FieldEntry>();

/** Sorts both collections before their first use, so that opening a list does not wait for it. */
export const presortLogRecords = (database: Database): void => {
  selectSessions(database.getRecords("shootingSessions"));
  selectFieldEntries(database.getRecords("fieldEntries"));
};

/** The sessions that match the filter, newest first. */
export const useSessions = ({ rifleId, venueId }: SessionFilter = {}): ShootingSession[] =>
  filterSessions(selectSessions(useRecords("shootingSessions")), { rifleId, venueId });

/** Newest first. */
export const useFieldEntries = (): readonly FieldEntry[] =>
  selectFieldEntries(useRecords("fieldEntries"));

import { filterSessions, sortNewestFirst } from "../analytics";
import type { SessionFilter } from "../types";
import type { FieldEntry, ShootingSession } from "../validation";
import { useRecords } from "./useDatabase";

/** The sessions that match the filter, newest first. */
export const useSessions = ({ rifleId, venueId }: SessionFilter = {}): ShootingSession[] =>
  filterSessions(sortNewestFirst(useRecords("shootingSessions").values()), { rifleId, venueId });

/** Newest first. */
export const useFieldEntries = (): readonly FieldEntry[] =>
  sortNewestFirst(useRecords("fieldEntries").values());

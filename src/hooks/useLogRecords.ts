import { useMemo } from "react";

import { filterSessions, sortNewestFirst } from "../analytics";
import type { SessionFilter } from "../types";
import type { FieldEntry, ShootingSession } from "../validation";
import { useRecords } from "./useDatabase";

/** The sessions that match the filter, newest first. */
export const useSessions = ({ rifleId, venueId }: SessionFilter = {}): ShootingSession[] => {
  const records = useRecords("shootingSessions");
  const sessions = useMemo(() => sortNewestFirst(records.values()), [records]);
  return useMemo(
    () => filterSessions(sessions, { rifleId, venueId }),
    [sessions, rifleId, venueId],
  );
};

/** Newest first. */
export const useFieldEntries = (): FieldEntry[] => {
  const records = useRecords("fieldEntries");
  return useMemo(() => sortNewestFirst(records.values()), [records]);
};

import { useMemo } from "react";

import { createNewestFirstSelector, filterSessions } from "../analytics";
import type { SessionFilter } from "../types";
import type { FieldEntry, ShootingSession } from "../validation";
import { useRecords } from "./useDatabase";

const selectSessions = createNewestFirstSelector<ShootingSession>();
const selectFieldEntries = createNewestFirstSelector<FieldEntry>();

/** The sessions that match the filter, newest first. */
export const useSessions = ({ rifleId, venueId }: SessionFilter = {}): ShootingSession[] => {
  const sessions = selectSessions(useRecords("shootingSessions"));
  return useMemo(
    () => filterSessions(sessions, { rifleId, venueId }),
    [sessions, rifleId, venueId],
  );
};

/** Newest first. */
export const useFieldEntries = (): readonly FieldEntry[] =>
  selectFieldEntries(useRecords("fieldEntries"));

import { filterSessions, sortNewestFirst } from "../analytics";
import type { SessionFilter } from "../types";
import type { ShootingSession } from "../validation";
import { useRecords } from "./useDatabase";

/** The sessions that match the filter, newest first. */
export const useSessions = ({ rifleId, venueId }: SessionFilter = {}): ShootingSession[] =>
  sortNewestFirst(
    filterSessions([...useRecords("shootingSessions").values()], { rifleId, venueId }),
  );

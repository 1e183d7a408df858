import { filter } from "d3-array";

import { getLocalDateTime, sortNewestFirst } from "../../../../analytics";
import { useRecords } from "../../../../hooks";
import type { ShootingSession } from "../../../../validation";

/** The sessions of `day`, such as "2026-09-12", newest first. */
export const useDaySessions = (day: string | undefined): ShootingSession[] => {
  const sessions = useRecords("shootingSessions");
  if (day === undefined) return [];
  return sortNewestFirst(
    filter(sessions.values(), (session) => getLocalDateTime(session).startsWith(day)),
  );
};

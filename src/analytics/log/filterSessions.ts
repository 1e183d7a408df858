import type { SessionFilter } from "../../types";
import type { ShootingSession } from "../../validation";

export const filterSessions = (
  sessions: readonly ShootingSession[],
  { rifleId, venueId }: SessionFilter,
): ShootingSession[] =>
  sessions.filter(
    (session) =>
      (rifleId === undefined || session.rifleId === rifleId) &&
      (venueId === undefined || session.venueId === venueId),
  );

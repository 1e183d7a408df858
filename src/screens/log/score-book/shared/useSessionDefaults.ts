import { useDisplayUnits, useRecord } from "../../../../hooks";
import type { SessionFilter } from "../../../../types";
import { createSessionForm, type StringSessionForm } from "../../../../validation";
import { useNewSession } from "../../useNewSession";

export type SessionTarget = SessionFilter & { sessionId?: string };

/** The session fields for the stored session of `target`, or for a new one. */
export const useSessionDefaults = (
  target: SessionTarget,
): Omit<StringSessionForm, "isAlreadyCounted"> => {
  const units = useDisplayUnits();
  const session = useRecord("shootingSessions", target.sessionId);
  const newSession = useNewSession(target);
  const { date, utcOffsetMinutes, venue, rifleId, loadId } = createSessionForm(
    session ?? newSession,
    units,
  );
  return { sessionId: session?.id ?? "", date, utcOffsetMinutes, venue, rifleId, loadId };
};

import { useFormContext, useWatch } from "react-hook-form";

import { useRecord } from "../../../../hooks";
import type { ShootingSession, StringSessionForm } from "../../../../validation";

/** The stored session that the enclosing form names, or the fields of its new one. */
export const useFormSession = (): Partial<ShootingSession> & { date: string } => {
  const { control } = useFormContext<StringSessionForm>();
  const [sessionId, date, utcOffsetMinutes, rifleId, loadId] = useWatch({
    control,
    name: ["sessionId", "date", "utcOffsetMinutes", "rifleId", "loadId"],
  });
  return useRecord("shootingSessions", sessionId) ?? { date, utcOffsetMinutes, rifleId, loadId };
};

import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { usePreference } from "./useDatabase";
import { useForegroundTimeMs } from "./useForegroundTimeMs";

const MAXIMUM_UNEXPORTED_AGE_DAYS = 30;

/** Whether a change that no export holds is older than 30 days. */
export const useIsExportOverdue = (): boolean => {
  const unexportedSince = usePreference("unexportedSince");
  const currentTimeMs = useForegroundTimeMs();
  return (
    unexportedSince !== undefined &&
    differenceInCalendarDays(currentTimeMs, unexportedSince) > MAXIMUM_UNEXPORTED_AGE_DAYS
  );
};

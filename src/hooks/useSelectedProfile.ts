import { greatest } from "d3-array";
import { useMemo } from "react";

import { findLastZero } from "../analytics";
import type { Profile } from "../validation";
import { usePreference, useRecords } from "./useDatabase";

/**
 * The selected load or, if it was deleted, the load with the newest zero. No other load or zero
 * takes the place of an unreadable one.
 */
export const useSelectedProfile = (): Profile | undefined => {
  const rifles = useRecords("rifles");
  const loads = useRecords("loads");
  const zeros = useRecords("zeros");
  const lastZeroId = usePreference("lastZeroId");

  return useMemo(() => {
    const selectedZero = lastZeroId
      ? zeros.get(lastZeroId)
      : greatest(zeros.values(), (zero) => zero.savedAt);
    const load = selectedZero && loads.get(selectedZero.loadId);
    if (!load) return undefined;

    const rifle = rifles.get(load.rifleId);
    const zero = findLastZero(zeros.values(), load.id);
    return rifle && zero && { rifle, load, zero };
  }, [rifles, loads, zeros, lastZeroId]);
};

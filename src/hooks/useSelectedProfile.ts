import { findSelectedProfile } from "../analytics";
import type { Profile } from "../validation";
import { usePreference, useRecords } from "./useDatabase";

export const useSelectedProfile = (): Profile | undefined => {
  const rifles = useRecords("rifles");
  const loads = useRecords("loads");
  const zeros = useRecords("zeros");
  const lastZeroId = usePreference("lastZeroId");

  return findSelectedProfile({ rifles, loads, zeros }, lastZeroId);
};

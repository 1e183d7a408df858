import { usePreference, useRecord } from "../../hooks";
import type { Rifle } from "../../validation";

/** The click value of the rifle or, for a session without one, the default from the settings. */
export const useClickValue = (rifleId: string | undefined): Rifle["clickValue"] => {
  const defaultClickValue = usePreference("defaultClickValue");
  const rifle = useRecord("rifles", rifleId);
  return rifle?.clickValue ?? defaultClickValue;
};

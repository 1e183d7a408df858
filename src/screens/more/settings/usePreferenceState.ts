import { usePreference, useWriteOperation } from "../../../hooks";
import type { UserPreferences } from "../../../validation";

/** Like `useState`, for a stored preference. A failed write shows an error and changes nothing. */
export const usePreferenceState = <Key extends keyof UserPreferences>(
  key: Key,
): [UserPreferences[Key], (value: UserPreferences[Key]) => void] => {
  const runWrite = useWriteOperation();

  return [
    usePreference(key),
    (value) => runWrite((database) => database.updatePreferences({ [key]: value })),
  ];
};

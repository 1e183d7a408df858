import { z } from "zod";

import { type UserPreferences, userPreferencesSchema } from "../../validation";
import type { KeyValueStore } from "../device";
import { readStoredValue } from "./readStoredValue";

/** An unreadable lock setting counts as enabled: the device passcode still opens the app. */
const storedFieldsSchema = z.looseObject({ isAppLockEnabled: z.boolean().optional().catch(true) });

/** An invalid field takes its default, and the other fields keep their values. */
export const readPreferences = (keyValueStore: KeyValueStore, key: string): UserPreferences => {
  const storedFields = readStoredValue(keyValueStore, key, storedFieldsSchema) ?? {
    isAppLockEnabled: keyValueStore.getString(key) !== undefined,
  };
  const result = userPreferencesSchema.safeParse(storedFields);
  if (result.success) return result.data;

  const invalidNames = result.error.issues.map(({ path }) => path[0]);
  return userPreferencesSchema.parse(
    Object.fromEntries(
      Object.entries(storedFields).filter(([name]) => !invalidNames.includes(name)),
    ),
  );
};

import { z } from "zod";

import type { InitialUnitSettings } from "../../units/regionalUnits";
import { type UserPreferences, userPreferencesSchema } from "../../validation";
import { parseStoredValue } from "./readStoredValue";

/** An unreadable lock setting counts as enabled: the device passcode still opens the app. */
const storedFieldsSchema = z.looseObject({ isAppLockEnabled: z.boolean().optional().catch(true) });

/**
 * An invalid field takes its default, and the other fields keep their values.
 * `initialUnitSettings` applies only if `json` names no unit system.
 */
export const parsePreferences = (
  json: string,
  initialUnitSettings?: InitialUnitSettings,
): UserPreferences => {
  const storedFields = parseStoredValue(json, storedFieldsSchema) ?? { isAppLockEnabled: true };
  const result = userPreferencesSchema.safeParse(
    "unitSystem" in storedFields ? storedFields : { ...initialUnitSettings, ...storedFields },
  );
  if (result.success) return result.data;

  const invalidNames = result.error.issues.map(({ path }) => path[0]);
  return userPreferencesSchema.parse(
    Object.fromEntries(
      Object.entries(storedFields).filter(([name]) => !invalidNames.includes(name)),
    ),
  );
};

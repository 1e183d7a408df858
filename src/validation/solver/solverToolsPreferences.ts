import { z } from "zod";

import { MAGNIFICATION_RULE } from "../rifles/reticle";
import { PROJECTILE_TYPES } from "../rifles/rules";
import { correctionSettingsSchema } from "./correctionSettings";
import { hitScenarioSchema } from "./hitScenario";
import { huntingLimitsSchema } from "./huntingLimits";

export const solverToolsPreferencesSchema = z.object({
  corrections: correctionSettingsSchema.prefault({}),
  /** The initial power of a first focal plane scope. In schema version 1, that of every scope. */
  magnification: z
    .number()
    .min(MAGNIFICATION_RULE.minimum)
    .max(MAGNIFICATION_RULE.maximum)
    .default(15),
  huntingLimits: z.partialRecord(z.enum(PROJECTILE_TYPES), huntingLimitsSchema).default({}),
  hitScenarios: z.partialRecord(z.enum(PROJECTILE_TYPES), hitScenarioSchema).optional(),
});

export type SolverToolsPreferences = z.infer<typeof solverToolsPreferencesSchema>;

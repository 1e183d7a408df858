import { z } from "zod";

import { ANGULAR_UNITS } from "../../units";

/** Each field is absent until the user changes it. Distances are in the unit of the solver's. */
export const tableSettingsSchema = z.object({
  step: z.int().positive().optional(),
  maximum: z.number().positive().optional(),
  correctionUnit: z.enum([...ANGULAR_UNITS, "cm", "in", "clicks"]).optional(),
});

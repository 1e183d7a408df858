import { z } from "zod";

import { createQuantitySchema, idSchema, timestampSchema } from "../fields";
import { airConditionsSchema, DISTANCE_RULE } from "../solver";
import { loadSchema } from "./load";
import { ZERO_HEIGHT_RULE } from "./rules";

const { bc, pelletBc, bcBands, bulletLength } = loadSchema.shape;

/** The values that distinguish one zero of a load from the next. */
export const zeroValuesSchema = airConditionsSchema.extend({
  distance: createQuantitySchema(DISTANCE_RULE),
  /** Height of the impact above the aim point at `distance`. */
  height: createQuantitySchema(ZERO_HEIGHT_RULE),
  // Copies of the load's values, kept as history. The solver reads them from the load.
  bc,
  pelletBc,
  bcBands,
  bulletLength,
});

export const zeroSchema = zeroValuesSchema.extend({
  id: idSchema,
  loadId: idSchema,
  isLast: z.boolean(),
  savedAt: timestampSchema,
});

export type Zero = z.infer<typeof zeroSchema>;

import { z } from "zod";

import { createQuantitySchema, idSchema, type QuantityRule, timestampSchema } from "../fields";
import { type AirConditions, airConditionsSchema, DISTANCE_RULE } from "../solver";
import { loadSchema } from "./load";
import { ZERO_HEIGHT_RULE } from "./rules";

export const ZERO_LATERAL_RULE: QuantityRule<"mm" | "in"> = {
  ...ZERO_HEIGHT_RULE,
  subjectKey: "solver.offsets.subject",
};

const { bc, pelletBc, bcBands, bulletLength } = loadSchema.shape;

/** The values that distinguish one zero of a load from the next. */
export const zeroValuesSchema = airConditionsSchema.extend({
  distance: createQuantitySchema(DISTANCE_RULE),
  /** Height of the impact above the aim point at `distance`. */
  height: createQuantitySchema(ZERO_HEIGHT_RULE),
  /** Distance of the impact to the right of the aim point at `distance`. Absent means 0. */
  lateralOffset: createQuantitySchema(ZERO_LATERAL_RULE).optional(),
  // Copies of the load's values, kept as history. The solver reads them from the load.
  bc,
  pelletBc,
  bcBands,
  bulletLength,
});

export const zeroSchema = zeroValuesSchema.extend({
  id: idSchema,
  loadId: idSchema,
  /** The height that sighting in aimed for, if the clicks to reach it were not dialled. */
  intendedHeight: createQuantitySchema(ZERO_HEIGHT_RULE).optional(),
  isLast: z.boolean(),
  savedAt: timestampSchema,
});

export type Zero = z.infer<typeof zeroSchema>;

/** Where the impact is at the zero distance, and in which air. */
export type ZeroSetting = Pick<
  Zero,
  "distance" | "height" | "lateralOffset" | "intendedHeight" | keyof AirConditions
>;

import { z } from "zod";

import { createQuantitySchema, idSchema, nameSchema } from "../../fields";
import { DISTANCE_RULE, SHOT_ANGLE_RULE } from "..";
import { BEARING_RULE, CROSSING_SPEED_RULE, MAXIMUM_STAGE_TARGET_COUNT } from "./rules";

const stageTargetSchema = z.object({
  distance: createQuantitySchema(DISTANCE_RULE),
  name: nameSchema.optional(),
  shotAngle: createQuantitySchema(SHOT_ANGLE_RULE).optional(),
  /** From the line to the first target, positive to the right. */
  bearing: createQuantitySchema(BEARING_RULE).optional(),
  /** Perpendicular to the line of sight. */
  crossingSpeed: createQuantitySchema(CROSSING_SPEED_RULE).optional(),
});

export type StageTarget = z.infer<typeof stageTargetSchema>;

export const stageSchema = z.object({
  id: idSchema,
  name: nameSchema,
  venueId: idSchema.optional(),
  /** In shooting order. */
  targets: z.array(stageTargetSchema).min(1).max(MAXIMUM_STAGE_TARGET_COUNT),
});

export type Stage = z.infer<typeof stageSchema>;

import { z } from "zod";

import {
  createDraftQuantitySchema,
  createQuantitySchema,
  idSchema,
  photoNameSchema,
  timestampSchema,
} from "../fields";
import { VELOCITY_RULE } from "../rifles";
import { photoAlignmentSchema } from "./photoAlignment";
import { CHARGE_RULE, MAXIMUM_IMPACT_OFFSET_MM, SHOTS_PER_CHARGE_RULE } from "./rules";

const coordinateSchema = z.number().min(-MAXIMUM_IMPACT_OFFSET_MM).max(MAXIMUM_IMPACT_OFFSET_MM);

/** In mm from the aim point: `x` to the right and `y` up. */
export const impactSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

const shotSchema = z.object({
  /** Stored on every keystroke, so its text can be invalid. Read it with `getShotVelocityMps`. */
  velocity: createDraftQuantitySchema(VELOCITY_RULE).optional(),
  impact: impactSchema.optional(),
  isFlyer: z.boolean(),
});

export const chargeResultSchema = z.object({
  id: idSchema,
  testId: idSchema,
  /** Zero-based, in the order of the plan. A corrected `weight` can be out of that order. */
  index: z.int().nonnegative(),
  weight: createQuantitySchema(CHARGE_RULE),
  shots: z.array(shotSchema).min(SHOTS_PER_CHARGE_RULE.minimum).max(SHOTS_PER_CHARGE_RULE.maximum),
  hasPressureSigns: z.boolean(),
  photoNames: z.array(photoNameSchema),
  /** Locates the impacts on the photo on which they were measured. */
  photoAlignment: photoAlignmentSchema.optional(),
  /** Set by "Save charge". */
  recordedAt: timestampSchema.optional(),
});

export type Impact = z.infer<typeof impactSchema>;
export type Shot = z.infer<typeof shotSchema>;
export type ChargeResult = z.infer<typeof chargeResultSchema> & {
  /** Never stored. It marks the blank charge that is listed instead of an unreadable one. */
  isUnreadable?: boolean;
};

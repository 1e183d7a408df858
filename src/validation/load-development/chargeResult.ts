import { z } from "zod";

import {
  createDraftQuantitySchema,
  createQuantitySchema,
  idSchema,
  type NumberRule,
  photoNameSchema,
  timestampSchema,
} from "../fields";
import { VELOCITY_RULE } from "../rifles";
import type { ChargeWeight } from "./chargeWeights";
import { namedVariantSchema } from "./loadTest";
import { photoAlignmentSchema } from "./photoAlignment";
import {
  CHARGE_RULE,
  MAXIMUM_IMPACT_OFFSET_MM,
  SEATING_DEPTH_RULE,
  SHOTS_PER_CHARGE_RULE,
  SHOTS_PER_VARIANT_RULE,
} from "./rules";

const coordinateSchema = z.number().min(-MAXIMUM_IMPACT_OFFSET_MM).max(MAXIMUM_IMPACT_OFFSET_MM);

/** In mm from the aim point: `x` to the right and `y` up. */
export const impactSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

const shotSchema = z.object({
  /** Stored on every keystroke, so its text can be invalid. Read it with `getShotVelocityMps`. */
  velocity: createDraftQuantitySchema(VELOCITY_RULE).optional(),
  impact: impactSchema.optional(),
  isFlyer: z.boolean(),
});

const baseResultSchema = z.object({
  id: idSchema,
  testId: idSchema,
  /** Zero-based, in the order of the plan. A corrected `weight` can be out of that order. */
  index: z.int().nonnegative(),
  hasPressureSigns: z.boolean(),
  photoNames: z.array(photoNameSchema),
  /** Locates the impacts on the photo on which they were measured. */
  photoAlignment: photoAlignmentSchema.optional(),
  /** Set by "Save charge". */
  recordedAt: timestampSchema.optional(),
});

const weightSchema = createQuantitySchema(CHARGE_RULE);

const createShotsSchema = ({ minimum, maximum }: NumberRule): z.ZodArray<typeof shotSchema> =>
  z.array(shotSchema).min(minimum).max(maximum);

/** One charge of a Ladder or an OCW, or one variant of a comparison. */
export const chargeResultSchema = z.union([
  baseResultSchema.extend({
    weight: weightSchema,
    variant: z.undefined().optional(),
    shots: createShotsSchema(SHOTS_PER_CHARGE_RULE),
  }),
  baseResultSchema.extend({
    /** The `fixedCharge` of the comparison. */
    weight: weightSchema.optional(),
    variant: z.union([namedVariantSchema, createQuantitySchema(SEATING_DEPTH_RULE)]),
    shots: createShotsSchema(SHOTS_PER_VARIANT_RULE),
  }),
]);

export type Impact = z.infer<typeof impactSchema>;
export type Shot = z.infer<typeof shotSchema>;
export type ChargeResult = z.infer<typeof chargeResultSchema> & {
  /** Never stored. It marks the blank charge that is listed instead of an unreadable one. */
  isUnreadable?: boolean;
};

export type WeighedCharge = ChargeResult & { weight: ChargeWeight };

/** False only for a variant of a comparison that states no charge. */
export const hasWeight = (charge: ChargeResult): charge is WeighedCharge =>
  charge.weight !== undefined;

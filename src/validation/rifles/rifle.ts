import { z } from "zod";

import { TWIST_DIRECTIONS } from "../../ballistics";
import { createQuantitySchema, idSchema, nameSchema, timestampSchema } from "../fields";
import { confirmationsSchema } from "./plausibility";
import { reticleSchema } from "./reticle";
import { CLICK_VALUE_RULE, SIGHT_HEIGHT_RULE, TWIST_RULE } from "./rules";

export const rifleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  sightHeight: createQuantitySchema(SIGHT_HEIGHT_RULE),
  /** Barrel length per turn of the rifling. */
  twist: createQuantitySchema(TWIST_RULE).optional(),
  twistDirection: z.enum(TWIST_DIRECTIONS).default("right"),
  clickValue: createQuantitySchema(CLICK_VALUE_RULE),
  reticle: reticleSchema.optional(),
  confirmations: confirmationsSchema,
  createdAt: timestampSchema,
});

export type Rifle = z.infer<typeof rifleSchema>;

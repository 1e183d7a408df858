import { z } from "zod";

import { TWIST_DIRECTIONS } from "../../ballistics";
import {
  createDecimalSchema,
  createQuantitySchema,
  idSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from "../fields";
import { confirmationsSchema } from "./plausibility";
import { reticleSchema } from "./reticle";
import { CLICK_VALUE_RULE, SIGHT_HEIGHT_RULE, TRAVEL_PER_TURN_RULE, TWIST_RULE } from "./rules";

export const rifleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Absent from a rifle that a session import created from its name. */
  sightHeight: createQuantitySchema(SIGHT_HEIGHT_RULE).optional(),
  /** Barrel length per turn of the rifling. */
  twist: createQuantitySchema(TWIST_RULE).optional(),
  twistDirection: z.enum(TWIST_DIRECTIONS).default("right"),
  clickValue: createQuantitySchema(CLICK_VALUE_RULE),
  /** The elevation of one full turn of the turret, in the unit of `clickValue`. */
  travelPerTurn: createDecimalSchema(TRAVEL_PER_TURN_RULE).optional(),
  reticle: reticleSchema.optional(),
  notes: notesSchema.optional(),
  confirmations: confirmationsSchema,
  createdAt: timestampSchema,
});

export type Rifle = z.infer<typeof rifleSchema>;

/** A rifle with every field that the solver requires. */
export type CompleteRifle = Rifle & Required<Pick<Rifle, "sightHeight">>;

export const isRifleComplete = (rifle: Rifle): rifle is CompleteRifle =>
  rifle.sightHeight !== undefined;

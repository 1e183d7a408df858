import { z } from "zod";

import {
  createQuantitySchema,
  idSchema,
  nameSchema,
  notesSchema,
  photoNameSchema,
  timestampSchema,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import { coordinatesSchema } from "./coordinates";
import { CARCASS_WEIGHT_RULE } from "./rules";
import { utcOffsetMinutesSchema } from "./utcOffset";

export const FIELD_OUTCOMES = ["hit", "miss", "observation"] as const;
export const ANIMAL_SEXES = ["male", "female"] as const;
export const AGE_CLASSES = ["young", "yearling", "adult", "old"] as const;

export const fieldEntrySchema = z.object({
  id: idSchema,
  time: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  outcome: z.enum(FIELD_OUTCOMES),
  rifleId: idSchema.optional(),
  distance: createQuantitySchema(DISTANCE_RULE).optional(),
  coordinates: coordinatesSchema.optional(),
  note: notesSchema,
  venueId: idSchema.optional(),
  /** The user's own word. */
  species: nameSchema.optional(),
  sex: z.enum(ANIMAL_SEXES).optional(),
  ageClass: z.enum(AGE_CLASSES).optional(),
  carcassWeight: createQuantitySchema(CARCASS_WEIGHT_RULE).optional(),
  tag: nameSchema.optional(),
  photoNames: z.array(photoNameSchema).optional(),
});

export type FieldEntry = z.infer<typeof fieldEntrySchema>;

import { z } from "zod";

import { createQuantitySchema, idSchema, notesSchema, timestampSchema } from "../fields";
import { DISTANCE_RULE } from "../solver";
import { coordinatesSchema } from "./coordinates";
import { utcOffsetMinutesSchema } from "./utcOffset";

export const FIELD_OUTCOMES = ["hit", "miss", "observation"] as const;

export const fieldEntrySchema = z.object({
  id: idSchema,
  time: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  outcome: z.enum(FIELD_OUTCOMES),
  rifleId: idSchema.optional(),
  distance: createQuantitySchema(DISTANCE_RULE).optional(),
  coordinates: coordinatesSchema.optional(),
  note: notesSchema,
});

export type FieldEntry = z.infer<typeof fieldEntrySchema>;

import { z } from "zod";

import { createQuantitySchema, idSchema, nameSchema, notesSchema } from "../fields";
import { DISTANCE_RULE } from "../solver";
import { coordinatesSchema } from "./coordinates";

export const VENUE_TYPES = ["range", "field"] as const;
export const VENUE_SORT_ORDERS = ["name", "distance"] as const;

export const venueSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(VENUE_TYPES),
  maximumDistance: createQuantitySchema(DISTANCE_RULE).optional(),
  coordinates: coordinatesSchema.optional(),
  notes: notesSchema,
});

export type Venue = z.infer<typeof venueSchema>;

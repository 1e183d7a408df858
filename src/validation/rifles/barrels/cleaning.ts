import { z } from "zod";

import { idSchema, notesField, notesSchema, timestampSchema } from "../../fields";
import { utcOffsetMinutesSchema } from "../../log/utcOffset";

/** It belongs to the barrel that the rifle had at `date`. */
export const cleaningSchema = z.object({
  id: idSchema,
  rifleId: idSchema,
  date: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  notes: notesSchema,
});

export type Cleaning = z.infer<typeof cleaningSchema>;

export const cleaningFormSchema = cleaningSchema.extend({ notes: notesField });

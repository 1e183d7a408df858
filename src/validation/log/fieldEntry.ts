import { z } from "zod";

import { idSchema, timestampSchema } from "../fields";

export const fieldEntrySchema = z.object({
  id: idSchema,
  time: timestampSchema,
  rifleId: idSchema.optional(),
});

export type FieldEntry = z.infer<typeof fieldEntrySchema>;

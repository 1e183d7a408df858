import { z } from "zod";

import { idSchema, photoNameSchema, timestampSchema } from "../fields";

export const shootingSessionSchema = z.object({
  id: idSchema,
  date: timestampSchema,
  venueId: idSchema.optional(),
  rifleId: idSchema.optional(),
  loadId: idSchema.optional(),
  photoNames: z.array(photoNameSchema),
});

export type ShootingSession = z.infer<typeof shootingSessionSchema>;

import { z } from "zod";

import { idSchema, photoNameSchema } from "../fields";

export const chargeResultSchema = z.object({
  id: idSchema,
  testId: idSchema,
  photoNames: z.array(photoNameSchema),
});

export type ChargeResult = z.infer<typeof chargeResultSchema>;

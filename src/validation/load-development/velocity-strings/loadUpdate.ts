import { z } from "zod";

import { loadSchema } from "../../rifles";

const { muzzleVelocity, advertisedVelocity, velocityTruing, powderSensitivity, powderTemperature } =
  loadSchema.shape;

/** The fields of a load that a velocity string can replace. */
export const loadVelocitySchema = z
  .object({
    muzzleVelocity,
    advertisedVelocity,
    velocityTruing,
    powderSensitivity,
    powderTemperature,
  })
  .refine((fields) => !fields.powderSensitivity || fields.powderTemperature, {
    error: "expected powderTemperature together with powderSensitivity",
  });

export type LoadVelocity = z.infer<typeof loadVelocitySchema>;

/** What a string changed in its load. It can be undone while the load still has `applied`. */
export const loadUpdateSchema = z.object({
  previous: loadVelocitySchema,
  applied: loadVelocitySchema,
});

import { z } from "zod";

import { loadSchema } from "./load";
import { rifleSchema } from "./rifle";
import { zeroSchema } from "./zero";

// What a shared file holds. Each schema names its fields, so that a new field of a record stays
// private until it is added here.

const sharedZeroSchema = zeroSchema.pick({
  distance: true,
  height: true,
  lateralOffset: true,
  temperature: true,
  pressure: true,
  humidity: true,
});

const sharedLoadSchema = z
  .object(loadSchema.shape)
  .pick({
    name: true,
    projectile: true,
    weight: true,
    diameter: true,
    bulletLength: true,
    dragModel: true,
    bc: true,
    pelletBc: true,
    bcBands: true,
    muzzleVelocity: true,
    advertisedVelocity: true,
    powderSensitivity: true,
    powderTemperature: true,
    velocityTruing: true,
    bcTruing: true,
    recipe: true,
  })
  .extend({ zero: sharedZeroSchema })
  .refine(
    (load) => loadSchema.safeParse({ ...load, id: "load", rifleId: "rifle" }).success,
    "expected the values of a valid load",
  );

export const sharedRifleSchema = z.object({
  rifle: rifleSchema.pick({
    name: true,
    sightHeight: true,
    twist: true,
    twistDirection: true,
    clickValue: true,
    travelPerTurn: true,
    reticle: true,
  }),
  loads: z.array(sharedLoadSchema),
});

export type SharedRifle = z.infer<typeof sharedRifleSchema>;

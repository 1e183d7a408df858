import { z } from "zod";

import { UNIT_OPTIONS, UNIT_SYSTEMS } from "../../units/unitSystem";

export const unitSettingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS).default("metric"),
  unitOverrides: z
    .object({
      distance: z.enum(UNIT_OPTIONS.distance).exactOptional(),
      length: z.enum(UNIT_OPTIONS.length).exactOptional(),
      velocity: z.enum(UNIT_OPTIONS.velocity).exactOptional(),
      wind: z.enum(UNIT_OPTIONS.wind).exactOptional(),
      energy: z.enum(UNIT_OPTIONS.energy).exactOptional(),
      temperature: z.enum(UNIT_OPTIONS.temperature).exactOptional(),
      pressure: z.enum(UNIT_OPTIONS.pressure).exactOptional(),
      altitude: z.enum(UNIT_OPTIONS.altitude).exactOptional(),
    })
    .optional(),
  carcassWeightUnit: z.enum(["kg", "lb"]).optional(),
});

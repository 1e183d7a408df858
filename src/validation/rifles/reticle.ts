import { z } from "zod";

import { ANGULAR_UNITS, type AngularUnit } from "../../units";
import { createDecimalSchema, type NumberRule } from "../fields";

export const FOCAL_PLANES = ["first", "second"] as const;

export const MAGNIFICATION_RULE: NumberRule = {
  subjectKey: "rifles.subjects.magnification",
  minimum: 1,
  maximum: 80,
};

export const reticleSchema = z.object({
  unit: z.enum(ANGULAR_UNITS),
  focalPlane: z.enum(FOCAL_PLANES),
  /** Where the marks of a second focal plane reticle subtend their nominal angle. */
  calibratedMagnification: createDecimalSchema(MAGNIFICATION_RULE).optional(),
  /** The power that the scope is set to. Absent until the user changes it. */
  magnification: z
    .number()
    .min(MAGNIFICATION_RULE.minimum)
    .max(MAGNIFICATION_RULE.maximum)
    .optional(),
});

export type Reticle = z.infer<typeof reticleSchema>;

export const createDefaultReticle = (unit: AngularUnit): Reticle => ({ unit, focalPlane: "first" });

import { z } from "zod";

import type { PhotoAlignment } from "../../types";
import { createQuantitySchema, photoNameSchema, type QuantityRule } from "../fields";

/** The length of the long side of every photo, in the units of a `PhotoPoint`. */
export const PHOTO_SIZE_UNITS = 1000;

/** 20 px of a 2048 px photo. */
const MINIMUM_SCALE_SEPARATION_UNITS = 10;

export const KNOWN_LENGTH_RULE: QuantityRule<PhotoAlignment["knownLength"]["unit"]> = {
  subjectKey: "photoMeasurement.lengthSubject",
  minimum: 5,
  maximum: 2000,
  limitUnit: "mm",
  units: ["mm", "in", "cm"],
  kind: "length",
};

const photoPointSchema = z.object({ x: z.number(), y: z.number() });

export const scalePointsSchema = z
  .tuple([photoPointSchema, photoPointSchema])
  .refine(
    ([start, end]) =>
      Math.hypot(end.x - start.x, end.y - start.y) >= MINIMUM_SCALE_SEPARATION_UNITS,
    `expected points at least ${MINIMUM_SCALE_SEPARATION_UNITS} units apart`,
  );

export const photoAlignmentSchema: z.ZodType<PhotoAlignment, PhotoAlignment> = z.object({
  photoName: photoNameSchema,
  quarterTurnCount: z.int().min(0).max(3),
  scalePoints: scalePointsSchema,
  knownLength: createQuantitySchema(KNOWN_LENGTH_RULE),
  aimPoint: photoPointSchema,
});

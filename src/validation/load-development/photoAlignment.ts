import { mean, sort } from "d3-array";
import { z } from "zod";

import type { PaperLength, PhotoAlignment, PhotoPoint, PhotoScale } from "../../types";
import { createQuantitySchema, photoNameSchema, type QuantityRule } from "../fields";

/** The length of the long side of every photo, in the units of a `PhotoPoint`. */
export const PHOTO_SIZE_UNITS = 1000;

/** 20 px of a 2048 px photo. */
const MINIMUM_SCALE_SEPARATION_UNITS = 10;

export const SHEET_CORNER_COUNT = 4;

/** Allows corner angles from 30° to 150°. */
const MINIMUM_CORNER_SINE = 0.5;

export const KNOWN_LENGTH_RULE: QuantityRule<PaperLength["unit"]> = {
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

export const sortAnticlockwise = (points: readonly PhotoPoint[]): PhotoPoint[] => {
  const centreX = mean(points, ({ x }) => x) ?? 0;
  const centreY = mean(points, ({ y }) => y) ?? 0;
  return sort(points, ({ x, y }) => Math.atan2(y - centreY, x - centreX));
};

const isSheetOutline = (points: readonly PhotoPoint[]): boolean =>
  sortAnticlockwise(points).every((corner, index, corners) => {
    const [next, previous] = [1, corners.length - 1].map((offset) => {
      const { x, y } = corners[(index + offset) % corners.length];
      return { x: x - corner.x, y: y - corner.y, length: Math.hypot(x - corner.x, y - corner.y) };
    });
    const sine = (next.x * previous.y - next.y * previous.x) / (next.length * previous.length);
    return next.length >= MINIMUM_SCALE_SEPARATION_UNITS && sine >= MINIMUM_CORNER_SINE;
  });

export const sheetCornersSchema = z
  .array(photoPointSchema)
  .length(SHEET_CORNER_COUNT)
  .refine(isSheetOutline, "expected a convex quadrilateral with angles from 30° to 150°");

const paperLengthSchema = createQuantitySchema(KNOWN_LENGTH_RULE);
const twoPointShape = { scalePoints: scalePointsSchema, knownLength: paperLengthSchema };
const sheetShape = {
  sheetCorners: sheetCornersSchema,
  sheetSides: z.tuple([paperLengthSchema, paperLengthSchema]),
};
const photoShape = { photoName: photoNameSchema, quarterTurnCount: z.int().min(0).max(3) };

export const photoScaleSchema: z.ZodType<PhotoScale> = z.union([
  z.object(twoPointShape),
  z.object(sheetShape),
]);

export const photoAlignmentSchema: z.ZodType<PhotoAlignment, PhotoAlignment> = z.union([
  z.object({ ...photoShape, ...twoPointShape, aimPoint: photoPointSchema }),
  z.object({ ...photoShape, ...sheetShape, aimPoint: photoPointSchema }),
]);

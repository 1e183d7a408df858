import { z } from "zod";

import { i18n } from "../../../i18n";
import { createIntegerField, createOptionalQuantityField, nameField } from "../../fields";
import { DISTANCE_RULE, FACE_DISCIPLINES } from "../../solver";
import { sessionFormSchema } from "..";
import { COUNTING_SHOT_COUNT_RULE, SIGHTER_COUNT_RULE } from "./rules";

/** The stored session `sessionId` or, if that is "", the fields of a new one. */
export const stringSessionFormSchema = sessionFormSchema
  .pick({ date: true, utcOffsetMinutes: true, venue: true, rifleId: true, loadId: true })
  .extend({ sessionId: z.string(), isAlreadyCounted: z.boolean() });

export type StringSessionForm = z.input<typeof stringSessionFormSchema>;
export type StringSessionValues = z.output<typeof stringSessionFormSchema>;

export const faceFormSchema = z.object({
  discipline: z.string().pipe(z.enum(FACE_DISCIPLINES, i18n.t("log.scoreBook.face.noDiscipline"))),
  faceDistanceM: z.string().min(1, i18n.t("log.scoreBook.face.noFace")).transform(Number),
  /** Blank for the distance of the face. */
  distance: createOptionalQuantityField(DISTANCE_RULE),
});

export type FaceForm = z.input<typeof faceFormSchema>;
export type FaceValues = z.output<typeof faceFormSchema>;

export const courseFormSchema = z.object({
  face: faceFormSchema,
  sighterCount: createIntegerField(SIGHTER_COUNT_RULE),
  countingShotCount: createIntegerField(COUNTING_SHOT_COUNT_RULE),
  name: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(nameField.optional()),
});

export type CourseForm = z.input<typeof courseFormSchema>;

export const newStringFormSchema = courseFormSchema.extend(stringSessionFormSchema.shape);

import { z } from "zod";

import {
  createIntegerSchema,
  createQuantitySchema,
  idSchema,
  notesSchema,
  photoNameSchema,
  timestampSchema,
} from "../fields";
import { impactSchema, photoAlignmentSchema } from "../load-development";
import { DISTANCE_RULE, solverInputSchema } from "../solver";
import {
  MAXIMUM_SESSION_DISTANCE_COUNT,
  MAXIMUM_SESSION_GROUP_COUNT,
  ROUND_COUNT_RULE,
  SESSION_GROUP_SHOT_COUNT_RULE,
  SESSION_GROUP_SIZE_RULE,
} from "./rules";
import { utcOffsetMinutesSchema } from "./utcOffset";

const sessionConditionsSchema = solverInputSchema.omit({ distance: true }).partial();

export type SessionConditions = z.infer<typeof sessionConditionsSchema>;

export const groupPhotoMeasurementSchema = z.object({
  alignment: photoAlignmentSchema,
  impacts: z.array(impactSchema).max(SESSION_GROUP_SHOT_COUNT_RULE.maximum),
});

const sessionGroupSchema = z.object({
  distance: createQuantitySchema(DISTANCE_RULE),
  shotCount: createIntegerSchema(SESSION_GROUP_SHOT_COUNT_RULE),
  /** The greatest centre-to-centre distance between two impacts. */
  size: createQuantitySchema(SESSION_GROUP_SIZE_RULE),
  /** It filled `size` and `shotCount`, which the user can then change. */
  photoMeasurement: groupPhotoMeasurementSchema.optional(),
});

export type SessionGroup = z.infer<typeof sessionGroupSchema>;

export const shootingSessionSchema = z.object({
  id: idSchema,
  date: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  venueId: idSchema.optional(),
  rifleId: idSchema.optional(),
  loadId: idSchema.optional(),
  roundCount: createIntegerSchema(ROUND_COUNT_RULE),
  distances: z.array(createQuantitySchema(DISTANCE_RULE)).max(MAXIMUM_SESSION_DISTANCE_COUNT),
  groups: z.array(sessionGroupSchema).max(MAXIMUM_SESSION_GROUP_COUNT),
  conditions: sessionConditionsSchema,
  notes: notesSchema,
  photoNames: z.array(photoNameSchema),
  /** Identifies the spreadsheet row that it came from, also after an edit. */
  importKey: z.string().optional(),
});

export type ShootingSession = z.infer<typeof shootingSessionSchema>;

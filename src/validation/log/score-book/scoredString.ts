import { z } from "zod";

import {
  createIntegerSchema,
  createQuantitySchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "../../fields";
import { impactSchema } from "../../load-development";
import { CLICK_VALUE_RULE } from "../../rifles";
import { DISTANCE_RULE, FACE_DISCIPLINES, IMPACT_SCORES } from "../../solver";
import { COUNTING_SHOT_COUNT_RULE, SIGHTER_COUNT_RULE } from "./rules";

/** In clicks. Positive is right and up. */
const sightSettingSchema = z.object({ windage: z.int(), elevation: z.int() });

export type SightSetting = z.infer<typeof sightSettingSchema>;

const stringShotSchema = z.object({
  /** A converted sighter counts. */
  role: z.enum(["sighter", "converted", "counting"]),
  /** From the centre of the face. A miss can lack it. */
  impact: impactSchema.optional(),
  /** The score of the marker or of an electronic target, which replaces that of `impact`. */
  markedScore: z.enum(IMPACT_SCORES).optional(),
  /** An imported shot lacks it, and then has that of the shot before it. */
  setting: sightSettingSchema.optional(),
});

export type StringShot = z.infer<typeof stringShotSchema>;

export const scoredStringSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** Orders the strings of a session. */
  startedAt: timestampSchema,
  name: nameSchema.optional(),
  discipline: z.enum(FACE_DISCIPLINES),
  /** Selects the face of `discipline`, which can be shot from another `distance`. */
  faceDistanceM: z.number().positive(),
  distance: createQuantitySchema(DISTANCE_RULE),
  /** The course of fire. */
  sighterCount: createIntegerSchema(SIGHTER_COUNT_RULE),
  countingShotCount: createIntegerSchema(COUNTING_SHOT_COUNT_RULE),
  /** A copy of the rifle's, so that a new scope does not change the recorded settings. */
  clickValue: createQuantitySchema(CLICK_VALUE_RULE),
  /** In firing order. */
  shots: z
    .array(stringShotSchema)
    .max(SIGHTER_COUNT_RULE.maximum + COUNTING_SHOT_COUNT_RULE.maximum),
  nextSetting: sightSettingSchema,
  /** Whether the user typed these shots into the session's `roundCount` before scoring them. */
  isAlreadyCounted: z.boolean(),
  isFinished: z.boolean(),
});

export type ScoredString = z.infer<typeof scoredStringSchema>;

/** A string that has no session yet. */
export type NewScoredString = Omit<ScoredString, "sessionId" | "clickValue" | "isAlreadyCounted">;

export const ZERO_SIGHT_SETTING: SightSetting = { windage: 0, elevation: 0 };

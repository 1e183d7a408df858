import { z } from "zod";

import {
  createIntegerField,
  createIntegerSchema,
  idSchema,
  isBlank,
  notesField,
  notesSchema,
  type NumberRule,
  timestampSchema,
} from "../../fields";
import { utcOffsetMinutesSchema } from "../../log/utcOffset";

export const STARTING_ROUND_COUNT_RULE: NumberRule = {
  subjectKey: "log.subjects.roundCount",
  minimum: 0,
  maximum: 999_999,
};

export const barrelSchema = z.object({
  id: idSchema,
  rifleId: idSchema,
  /** When it replaced the previous barrel. Absent for a rifle's first barrel. */
  date: timestampSchema.optional(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** The rounds that are in no record. */
  startingRoundCount: createIntegerSchema(STARTING_ROUND_COUNT_RULE),
  notes: notesSchema,
});

export type Barrel = z.infer<typeof barrelSchema>;

/** A rifle's first barrel has the id of the rifle, and is stored only once it is edited. */
export const createFirstBarrel = (rifleId: string): Barrel => ({
  id: rifleId,
  rifleId,
  startingRoundCount: 0,
  notes: "",
});

export const barrelFormSchema = barrelSchema.extend({
  startingRoundCount: z
    .string()
    .transform((text) => (isBlank(text) ? "0" : text))
    .pipe(createIntegerField(STARTING_ROUND_COUNT_RULE)),
  notes: notesField,
});

export const createBarrelForm = (barrel: Barrel): z.input<typeof barrelFormSchema> => ({
  ...barrel,
  startingRoundCount: barrel.startingRoundCount === 0 ? "" : String(barrel.startingRoundCount),
});

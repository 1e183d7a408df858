import { z } from "zod";

import { createQuantitySchema, idSchema, notesSchema, timestampSchema } from "../../fields";
import { utcOffsetMinutesSchema } from "../../log/utcOffset";
import { VELOCITY_RULE } from "../../rifles";
import { TEMPERATURE_RULE } from "../../solver";
import { loadUpdateSchema } from "./loadUpdate";

export const MINIMUM_STRING_READING_COUNT = 2;
export const MAXIMUM_STRING_READING_COUNT = 500;

const stringReadingSchema = z.object({
  velocity: createQuantitySchema(VELOCITY_RULE),
  /** An excluded reading is in no statistic, but its shot was fired. */
  isExcluded: z.boolean(),
});

export type StringReading = z.infer<typeof stringReadingSchema>;

export const hasEnoughCountedReadings = (readings: readonly { isExcluded: boolean }[]): boolean =>
  readings.filter(({ isExcluded }) => !isExcluded).length >= MINIMUM_STRING_READING_COUNT;

export const velocityStringSchema = z.object({
  id: idSchema,
  loadId: idSchema,
  date: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** The temperature of the ammunition. */
  temperature: createQuantitySchema(TEMPERATURE_RULE).optional(),
  note: notesSchema,
  /** One for each shot, in the order of firing. */
  readings: z
    .array(stringReadingSchema)
    .max(MAXIMUM_STRING_READING_COUNT)
    .refine(
      hasEnoughCountedReadings,
      `expected at least ${MINIMUM_STRING_READING_COUNT} readings that are not excluded`,
    ),
  loadUpdate: loadUpdateSchema.optional(),
});

export type VelocityString = z.infer<typeof velocityStringSchema>;

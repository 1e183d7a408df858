import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createOptionalQuantityField,
  notesField,
  timestampSchema,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import { BLANK_COORDINATES, coordinatesField } from "./coordinatesField";
import { FIELD_OUTCOMES, type FieldEntry } from "./fieldEntry";
import { optionalIdField } from "./optionalIdField";
import { getDeviceUtcOffsetMinutes, utcOffsetMinutesSchema } from "./utcOffset";

export const fieldEntryFormSchema = z.object({
  outcome: z.enum(FIELD_OUTCOMES),
  time: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  rifleId: optionalIdField,
  distance: createOptionalQuantityField(DISTANCE_RULE),
  coordinates: coordinatesField,
  note: notesField,
});

/** `entry` is a stored entry, or the values that a new one starts from. */
export const createFieldEntryForm = (
  entry: Partial<FieldEntry>,
  units: DisplayUnits,
): z.input<typeof fieldEntryFormSchema> => ({
  outcome: entry.outcome ?? "observation",
  time: entry.time ?? new Date().toISOString(),
  utcOffsetMinutes: entry.time ? entry.utcOffsetMinutes : getDeviceUtcOffsetMinutes(new Date()),
  rifleId: entry.rifleId ?? "",
  distance: entry.distance ?? createFieldQuantity(DISTANCE_RULE, units),
  coordinates: entry.coordinates ?? BLANK_COORDINATES,
  note: entry.note ?? "",
});

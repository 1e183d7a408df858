import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createOptionalQuantityField,
  notesField,
  optionalNameField,
  timestampSchema,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import { BLANK_COORDINATES, coordinatesField } from "./coordinatesField";
import { AGE_CLASSES, ANIMAL_SEXES, FIELD_OUTCOMES, type FieldEntry } from "./fieldEntry";
import { optionalIdField } from "./optionalIdField";
import { CARCASS_WEIGHT_RULE } from "./rules";
import { getDeviceUtcOffsetMinutes, utcOffsetMinutesSchema } from "./utcOffset";
import { venueField } from "./venueField";

export const fieldEntryFormSchema = z.object({
  outcome: z.enum(FIELD_OUTCOMES),
  time: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  rifleId: optionalIdField,
  distance: createOptionalQuantityField(DISTANCE_RULE),
  coordinates: coordinatesField,
  note: notesField,
  venue: venueField,
  species: optionalNameField,
  sex: z.enum(["", ...ANIMAL_SEXES]).transform((sex) => sex || undefined),
  ageClass: z.enum(["", ...AGE_CLASSES]).transform((ageClass) => ageClass || undefined),
  carcassWeight: createOptionalQuantityField(CARCASS_WEIGHT_RULE),
  tag: optionalNameField,
  photoNames: z.array(z.string()),
});

export type FieldEntryForm = z.input<typeof fieldEntryFormSchema>;
export type FieldEntryValues = z.output<typeof fieldEntryFormSchema>;

/** `entry` is a stored entry, or the values that a new one starts from. */
export const createFieldEntryForm = (
  entry: Partial<FieldEntry>,
  units: DisplayUnits,
): FieldEntryForm => ({
  outcome: entry.outcome ?? "observation",
  time: entry.time ?? new Date().toISOString(),
  utcOffsetMinutes: entry.time ? entry.utcOffsetMinutes : getDeviceUtcOffsetMinutes(new Date()),
  rifleId: entry.rifleId ?? "",
  distance: entry.distance ?? createFieldQuantity(DISTANCE_RULE, units),
  coordinates: entry.coordinates ?? BLANK_COORDINATES,
  note: entry.note ?? "",
  venue: { isNew: false, id: entry.venueId ?? "", name: "" },
  species: entry.species ?? "",
  sex: entry.sex ?? "",
  ageClass: entry.ageClass ?? "",
  carcassWeight: entry.carcassWeight ?? createFieldQuantity(CARCASS_WEIGHT_RULE, units),
  tag: entry.tag ?? "",
  photoNames: entry.photoNames ?? [],
});

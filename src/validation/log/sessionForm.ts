import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createIntegerField,
  createOptionalQuantityField,
  createQuantityField,
  isBlank,
  notesField,
  timestampSchema,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import { optionalIdField } from "./optionalIdField";
import { ROUND_COUNT_RULE, SESSION_GROUP_SHOT_COUNT_RULE, SESSION_GROUP_SIZE_RULE } from "./rules";
import { createSessionConditionsForm, sessionConditionsFormSchema } from "./sessionConditionsForm";
import { groupPhotoMeasurementSchema, type ShootingSession } from "./shootingSession";
import { getDeviceUtcOffsetMinutes, utcOffsetMinutesSchema } from "./utcOffset";
import { venueField } from "./venueField";

const DEFAULT_SHOT_COUNT = "5";

/** The part of a group that gives its angular size. */
export const groupMeasurementFormSchema = z.object({
  distance: createQuantityField(DISTANCE_RULE),
  size: createQuantityField(SESSION_GROUP_SIZE_RULE),
});

export const sessionFormSchema = z.object({
  date: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  venue: venueField,
  rifleId: optionalIdField,
  loadId: optionalIdField,
  roundCount: createIntegerField(ROUND_COUNT_RULE),
  distances: z
    .array(z.object({ distance: createOptionalQuantityField(DISTANCE_RULE) }))
    .transform((rows) => rows.flatMap((row) => row.distance ?? [])),
  groups: z.array(
    groupMeasurementFormSchema.extend({
      shotCount: createIntegerField(SESSION_GROUP_SHOT_COUNT_RULE),
      photoMeasurement: groupPhotoMeasurementSchema.optional(),
    }),
  ),
  conditions: sessionConditionsFormSchema,
  notes: notesField,
  photoNames: z.array(z.string()),
});

export type SessionForm = z.input<typeof sessionFormSchema>;
export type SessionGroupForm = SessionForm["groups"][number];
export type SessionValues = z.output<typeof sessionFormSchema>;

/** `session` is a stored session, or the values that a new one starts from. */
export const createSessionForm = (
  { distances = [], groups = [], ...session }: Partial<ShootingSession>,
  units: DisplayUnits,
): SessionForm => ({
  date: session.date ?? new Date().toISOString(),
  utcOffsetMinutes: session.date ? session.utcOffsetMinutes : getDeviceUtcOffsetMinutes(new Date()),
  venue: { isNew: false, id: session.venueId ?? "", name: "" },
  rifleId: session.rifleId ?? "",
  loadId: session.loadId ?? "",
  roundCount: String(session.roundCount ?? ""),
  distances:
    distances.length > 0
      ? distances.map((distance) => ({ distance }))
      : [{ distance: createFieldQuantity(DISTANCE_RULE, units) }],
  groups: groups.map((group) => ({ ...group, shotCount: String(group.shotCount) })),
  conditions: createSessionConditionsForm(session.conditions, units),
  notes: session.notes ?? "",
  photoNames: session.photoNames ?? [],
});

/** A new group repeats the previous group without its size, or starts at the last distance. */
export const createSessionGroupForm = (
  { groups, distances }: SessionForm,
  units: DisplayUnits,
): SessionGroupForm => {
  const previousGroup = groups.at(-1);
  if (previousGroup) {
    const { distance, shotCount, size } = previousGroup;
    return { distance, shotCount, size: { text: "", unit: size.unit } };
  }

  const lastRow = distances.findLast((row) => !isBlank(row.distance.text));
  return {
    distance: lastRow?.distance ?? createFieldQuantity(DISTANCE_RULE, units),
    shotCount: DEFAULT_SHOT_COUNT,
    size: createFieldQuantity(SESSION_GROUP_SIZE_RULE, units),
  };
};

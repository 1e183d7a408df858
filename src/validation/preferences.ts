import { z } from "zod";

import { THEME_NAMES } from "../theme";
import { UNIT_SYSTEMS } from "../units/unitSystem";
import { createQuantitySchema, idSchema, timestampSchema, unitSettingsSchema } from "./fields";
import { VENUE_SORT_ORDERS } from "./log";
import { CLICK_VALUE_RULE, tableRangesSchema } from "./rifles";
import { FACE_DISCIPLINES, solverToolsPreferencesSchema } from "./solver";
import { windSpeedRangeSchema } from "./tools";

export const THEME_PREFERENCES = [...THEME_NAMES, "system"] as const;

export const LOG_SECTIONS = ["sessions", "fieldLog", "venues"] as const;

/** Every field is optional or has a default, so `{}` parses to the settings of a fresh install. */
export const userPreferencesSchema = z.object({
  ...unitSettingsSchema.shape,
  theme: z.enum(THEME_PREFERENCES).default("phosphor"),
  defaultClickValue: createQuantitySchema(CLICK_VALUE_RULE).default({ text: "0.1", unit: "MIL" }),
  /** The load of this zero is the selected load. */
  lastZeroId: idSchema.optional(),
  hasScanlines: z.boolean().default(false),
  isAppLockEnabled: z.boolean().default(false),
  /** The list at which the Log tab opens. */
  logSection: z.enum(LOG_SECTIONS).optional(),
  isFieldLocationEnabled: z.boolean().default(false),
  venueSortOrder: z.enum(VENUE_SORT_ORDERS).default("name"),
  /** The month in which a season of the field log starts. January is 1. */
  seasonStartMonth: z.int().min(1).max(12).default(4),
  lastExportAt: timestampSchema.optional(),
  /** The time of the oldest change to a record that no saved export holds. */
  unexportedSince: timestampSchema.optional(),
  solverTools: solverToolsPreferencesSchema.prefault({}),
  tableRanges: tableRangesSchema.prefault({}),
  faceDiscipline: z.enum(FACE_DISCIPLINES).default("targetRifle"),
  /** Wind Effect's fields as typed. A range for each unit system keeps its speeds round. */
  windSpeedRanges: z.partialRecord(z.enum(UNIT_SYSTEMS), windSpeedRangeSchema).default({}),
});

export type UserPreferences = z.infer<typeof userPreferencesSchema>;

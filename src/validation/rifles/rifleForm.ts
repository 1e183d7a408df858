import { z } from "zod";

import { TWIST_DIRECTIONS } from "../../ballistics";
import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createOptionalDecimalField,
  createOptionalQuantityField,
  createQuantityField,
  nameField,
  optionalNotesField,
} from "../fields";
import { listRifleQuestions } from "./listQuestions";
import { confirmationsSchema, createQuestionRefinement } from "./plausibility";
import type { Rifle } from "./rifle";
import { CLICK_VALUE_RULE, SIGHT_HEIGHT_RULE, TRAVEL_PER_TURN_RULE, TWIST_RULE } from "./rules";

export const rifleFormSchema = z
  .object({
    name: nameField,
    sightHeight: createQuantityField(SIGHT_HEIGHT_RULE),
    clickValue: createQuantityField(CLICK_VALUE_RULE),
    travelPerTurn: createOptionalDecimalField(TRAVEL_PER_TURN_RULE),
    twist: createOptionalQuantityField(TWIST_RULE),
    twistDirection: z.enum(TWIST_DIRECTIONS),
    notes: optionalNotesField,
    confirmations: confirmationsSchema,
  })
  .superRefine(createQuestionRefinement(listRifleQuestions));

export type RifleForm = z.input<typeof rifleFormSchema>;
export type RifleValues = z.output<typeof rifleFormSchema>;

export const createRifleForm = (
  rifle: Rifle | undefined,
  preferences: { units: DisplayUnits; defaultClickValue: Rifle["clickValue"] },
): RifleForm => ({
  name: rifle?.name ?? "",
  sightHeight: rifle?.sightHeight ?? createFieldQuantity(SIGHT_HEIGHT_RULE, preferences.units),
  clickValue: rifle?.clickValue ?? preferences.defaultClickValue,
  travelPerTurn: rifle?.travelPerTurn ?? "",
  twist: rifle?.twist ?? createFieldQuantity(TWIST_RULE, preferences.units),
  twistDirection: rifle?.twistDirection ?? "right",
  notes: rifle?.notes ?? "",
  confirmations: rifle?.confirmations,
});

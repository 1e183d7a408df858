import { z } from "zod";

import type { PhotoMeasurement } from "../../types";
import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createIntegerField,
  createOptionalQuantityField,
  createQuantityField,
  createSidedField,
  createSidedQuantity,
  isBlank,
  type NumberRule,
  type QuantityRule,
} from "../fields";
import type { Impact } from "../load-development";
import { DISTANCE_RULE } from "../solver";
import { ZERO_HEIGHT_RULE } from "./rules";
import { type Zero, ZERO_LATERAL_RULE } from "./zero";

export const GROUP_ENTRY_MODES = ["tap", "photo", "type"] as const;

export const GROUP_OFFSET_RULE: QuantityRule<"mm" | "in"> = {
  ...ZERO_LATERAL_RULE,
  minimum: -2000,
  maximum: 2000,
};

export const TYPED_GROUP_SIZE_RULE: QuantityRule<"mm" | "in"> = {
  ...GROUP_OFFSET_RULE,
  subjectKey: "log.subjects.groupSize",
  minimum: 0,
};

export const TYPED_SHOT_COUNT_RULE: NumberRule = {
  subjectKey: "log.subjects.shotCount",
  minimum: 2,
  maximum: 10,
};

/** Where the target is, and the zero to sight in for. */
export const sightInPlanSchema = z.object({
  distance: createQuantityField(DISTANCE_RULE),
  zeroDistance: createQuantityField(DISTANCE_RULE),
  zeroHeight: createQuantityField(ZERO_HEIGHT_RULE),
});

export const typedGroupSchema = z.object({
  vertical: createSidedField(GROUP_OFFSET_RULE),
  horizontal: createSidedField(GROUP_OFFSET_RULE),
  size: createOptionalQuantityField(TYPED_GROUP_SIZE_RULE),
  shotCount: z
    .string()
    .transform((text) => (isBlank(text) ? undefined : text))
    .pipe(createIntegerField(TYPED_SHOT_COUNT_RULE).optional()),
});

export const sightInFormSchema = z.object({
  /** The zero from which `plan` was filled. */
  zeroId: z.string(),
  plan: sightInPlanSchema,
  mode: z.enum(GROUP_ENTRY_MODES),
  /** Each mode keeps its own entry. */
  group: z.object({
    impacts: z.custom<Impact[]>(),
    measurement: z.custom<PhotoMeasurement>().nullable(),
    typed: typedGroupSchema,
  }),
  /** Every photo taken on the screen, oldest first. None is kept. */
  photoNames: z.array(z.string()),
});

export type SightInForm = z.input<typeof sightInFormSchema>;
export type SightInValues = z.output<typeof sightInFormSchema>;
export type SightInPlan = SightInValues["plan"];

export const createSightInPlan = ({ distance, height, intendedHeight }: Zero): SightInPlan => ({
  distance,
  zeroDistance: distance,
  zeroHeight: intendedHeight ?? height,
});

export const createEmptyGroupForm = (units: DisplayUnits): SightInForm["group"] => {
  const blankSize = createFieldQuantity(GROUP_OFFSET_RULE, units);
  return {
    impacts: [],
    measurement: null,
    typed: {
      vertical: createSidedQuantity(blankSize),
      horizontal: createSidedQuantity(blankSize),
      size: blankSize,
      shotCount: "",
    },
  };
};

export const createSightInForm = (zero: Zero, units: DisplayUnits): SightInForm => ({
  zeroId: zero.id,
  plan: createSightInPlan(zero),
  mode: "tap",
  group: createEmptyGroupForm(units),
  photoNames: [],
});

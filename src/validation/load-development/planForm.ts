import { range } from "d3-array";
import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createIntegerField,
  createOptionalQuantityField,
  createQuantityField,
  idSchema,
  nameField,
  notesField,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import type { ChargeLimits } from "./chargeLimits";
import { BLANK_WEIGHT, createChargeWeightField } from "./chargeWeights";
import {
  checkFixedChargePowder,
  depthSeriesFormSchema,
  fixedChargeShape,
  namedVariantsField,
} from "./comparisonFields";
import { CHARGE_TEST_TYPES, type LoadTest, type LoadTestType } from "./loadTest";
import { findFixedChargeIssue, findSeriesIssue } from "./planLimitIssues";
import {
  CHARGE_COUNT_RULE,
  CHARGE_RULE,
  CHARGE_STEP_RULE,
  DEPTH_STEP_RULE,
  SEATING_DEPTH_RULE,
  SHOTS_PER_CHARGE_RULE,
  SHOTS_PER_VARIANT_RULE,
  VARIANT_COUNT_RULE,
} from "./rules";
import { TEST_PROCEDURES } from "./testProcedures";
import { getFixedCharge, type TestVariable } from "./variants";

const DEFAULT_DISTANCE_TEXT = "100";

export const chargeSeriesFormSchema = z.object({
  startCharge: createChargeWeightField(CHARGE_RULE),
  step: createChargeWeightField(CHARGE_STEP_RULE),
  chargeCount: createIntegerField(CHARGE_COUNT_RULE),
});

const sharedPlanShape = {
  loadId: idSchema,
  maximumCharge: createOptionalQuantityField(CHARGE_RULE),
  distance: createQuantityField(DISTANCE_RULE),
  notes: notesField,
};

const chargePlanSchema = chargeSeriesFormSchema.extend({
  ...sharedPlanShape,
  type: z.enum(CHARGE_TEST_TYPES),
  powder: nameField,
  shotsPerCharge: createIntegerField(SHOTS_PER_CHARGE_RULE),
});

const comparisonPlanShape = {
  ...sharedPlanShape,
  ...fixedChargeShape,
  type: z.literal("comparison"),
  shotsPerCharge: createIntegerField(SHOTS_PER_VARIANT_RULE),
};

const depthPlanSchema = depthSeriesFormSchema.safeExtend({
  ...comparisonPlanShape,
  variable: z.literal("seatingDepth"),
});

const namedPlanSchema = z
  .object({
    ...comparisonPlanShape,
    variable: z.literal("name"),
    namedVariants: namedVariantsField,
  })
  .transform((values) => ({ ...values, chargeCount: values.namedVariants.length }));

const planSchema = z.discriminatedUnion("type", [
  chargePlanSchema,
  z
    .discriminatedUnion("variable", [depthPlanSchema, namedPlanSchema])
    .superRefine(checkFixedChargePowder),
]);

type FieldsOf<Schema> = Omit<z.input<Schema>, "type" | "variable">;

/** Holds the fields of every type of test, so that a change of type loses nothing. */
export type PlanForm = FieldsOf<typeof chargePlanSchema> &
  FieldsOf<typeof depthPlanSchema> &
  FieldsOf<typeof namedPlanSchema> & {
    type: LoadTestType;
    variable: Exclude<TestVariable, "charge">;
  };
export type PlanValues = z.output<typeof planSchema>;

/** The identity function only widens the input type from the fields of one type to `PlanForm`. */
export const createPlanFormSchema = (
  findLimits: (values: PlanValues) => ChargeLimits,
): z.ZodType<PlanValues, PlanForm> =>
  z.preprocess(
    (form: PlanForm) => form,
    planSchema.superRefine((values, context) => {
      const limits = findLimits(values);
      const issue =
        values.type === "comparison"
          ? findFixedChargeIssue(values.fixedCharge, limits)
          : findSeriesIssue(values, limits);
      if (issue) context.addIssue({ code: "custom", ...issue });
    }),
  );

/** The app supplies no load data, so every charge field starts blank. */
export const createBlankPlanForm = (loadId: string, units: DisplayUnits): PlanForm => ({
  type: "ladder",
  loadId,
  powder: "",
  startCharge: BLANK_WEIGHT,
  step: BLANK_WEIGHT,
  variable: "seatingDepth",
  startDepth: createFieldQuantity(SEATING_DEPTH_RULE, units),
  depthStep: createFieldQuantity(DEPTH_STEP_RULE, units),
  namedVariants: range(VARIANT_COUNT_RULE.minimum).map(() => ({ text: "" })),
  fixedCharge: BLANK_WEIGHT,
  chargeCount: "",
  shotsPerCharge: TEST_PROCEDURES.ladder.defaultShotCount,
  maximumCharge: BLANK_WEIGHT,
  distance: createFieldQuantity(DISTANCE_RULE, units, DEFAULT_DISTANCE_TEXT),
  notes: "",
});

/** The form's schema drops the fields of `test` that are not part of its plan. */
export const createPlanForm = (test: LoadTest, units: DisplayUnits): PlanForm => ({
  ...createBlankPlanForm(test.loadId, units),
  ...test,
  fixedCharge: getFixedCharge(test) ?? BLANK_WEIGHT,
  chargeCount: String(test.chargeCount),
  shotsPerCharge: String(test.shotsPerCharge),
  maximumCharge: test.maximumCharge ?? BLANK_WEIGHT,
  notes: test.notes ?? "",
});

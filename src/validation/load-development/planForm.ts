import { z } from "zod";

import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import type { DisplayUnits } from "../../units/unitSystem";
import {
  createFieldQuantity,
  createIntegerField,
  createOptionalQuantityField,
  createQuantityField,
  idSchema,
  nameField,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import { type ChargeLimits, listExceededLimits } from "./chargeLimits";
import {
  BLANK_WEIGHT,
  calculateLastChargeWeight,
  type ChargeSeries,
  createChargeWeightField,
  getWeightGr,
} from "./chargeWeights";
import { formatChargeLimit } from "./formatChargeLimit";
import { LOAD_TEST_TYPES, type LoadTest, type LoadTestType } from "./loadTest";
import { CHARGE_COUNT_RULE, CHARGE_RULE, CHARGE_STEP_RULE, SHOTS_PER_CHARGE_RULE } from "./rules";

export const DEFAULT_SHOTS_PER_CHARGE: Record<LoadTestType, string> = { ladder: "1", ocw: "3" };

const DEFAULT_DISTANCE_TEXT = "100";

export const chargeSeriesFormSchema = z.object({
  startCharge: createChargeWeightField(CHARGE_RULE),
  step: createChargeWeightField(CHARGE_STEP_RULE),
  chargeCount: createIntegerField(CHARGE_COUNT_RULE),
});

const planFieldsSchema = chargeSeriesFormSchema.extend({
  type: z.enum(LOAD_TEST_TYPES),
  loadId: idSchema,
  powder: nameField,
  shotsPerCharge: createIntegerField(SHOTS_PER_CHARGE_RULE),
  maximumCharge: createOptionalQuantityField(CHARGE_RULE),
  distance: createQuantityField(DISTANCE_RULE),
});

export type PlanForm = z.input<typeof planFieldsSchema>;
export type PlanValues = z.output<typeof planFieldsSchema>;

/** The message for a series whose last charge exceeds `limits` or `CHARGE_RULE`. */
export const findChargeLimitError = (
  series: ChargeSeries,
  limits: ChargeLimits,
): string | undefined => {
  const lastWeight = calculateLastChargeWeight(series);
  const charge = formatQuantity(lastWeight);
  const limit = listExceededLimits(lastWeight, limits).at(0);
  if (limit) {
    return i18n.t(`loadDevelopment.limits.${limit.kind}.planError`, {
      charge,
      limit: formatChargeLimit(limit),
    });
  }
  return getWeightGr(lastWeight) > CHARGE_RULE.maximum
    ? i18n.t("loadDevelopment.errors.aboveLimit", { charge, limitGr: CHARGE_RULE.maximum })
    : undefined;
};

export const createPlanFormSchema = (
  findLimits: (values: PlanValues) => ChargeLimits,
): z.ZodType<PlanValues, PlanForm> =>
  planFieldsSchema.superRefine((values, context) => {
    const { pressure, maximum } = findLimits(values);
    if (pressure && findChargeLimitError(values, { pressure })) {
      const limit = formatQuantity(pressure.weight);
      const message = i18n.t("loadDevelopment.errors.reachesPressure", { limit });
      context.addIssue({ code: "custom", path: ["chargeCount"], message });
      return;
    }

    const message = findChargeLimitError(values, { maximum });
    if (message) context.addIssue({ code: "custom", path: ["maximumCharge"], message });
  });

/** The app supplies no load data, so every charge field starts blank. */
export const createBlankPlanForm = (loadId: string, units: DisplayUnits): PlanForm => ({
  type: "ladder",
  loadId,
  powder: "",
  startCharge: BLANK_WEIGHT,
  step: BLANK_WEIGHT,
  chargeCount: "",
  shotsPerCharge: DEFAULT_SHOTS_PER_CHARGE.ladder,
  maximumCharge: BLANK_WEIGHT,
  distance: createFieldQuantity(DISTANCE_RULE, units, DEFAULT_DISTANCE_TEXT),
});

export const createPlanForm = (test: LoadTest): PlanForm => ({
  type: test.type,
  loadId: test.loadId,
  powder: test.powder,
  startCharge: test.startCharge,
  step: test.step,
  chargeCount: String(test.chargeCount),
  shotsPerCharge: String(test.shotsPerCharge),
  maximumCharge: test.maximumCharge ?? BLANK_WEIGHT,
  distance: test.distance,
});

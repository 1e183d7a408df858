import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import { type ChargeLimits, listExceededLimits } from "./chargeLimits";
import {
  calculateLastChargeWeight,
  type ChargeSeries,
  type ChargeWeight,
  getWeightGr,
} from "./chargeWeights";
import { formatChargeLimit } from "./formatChargeLimit";
import { CHARGE_RULE } from "./rules";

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

type LimitIssue = { path: ["chargeCount" | "fixedCharge"]; message: string };

/** The issue is on the count, because a focused maximum would invite the user to raise it. */
export const findSeriesIssue = (
  series: ChargeSeries,
  limits: ChargeLimits,
): LimitIssue | undefined => {
  if (!findChargeLimitError(series, limits)) return undefined;

  const limit = listExceededLimits(calculateLastChargeWeight(series), limits).at(0);
  const weight = limit?.weight ?? { text: String(CHARGE_RULE.maximum), unit: "gr" };
  const message = i18n.t(`loadDevelopment.limits.${limit?.kind ?? "maximum"}.fieldError`, {
    limit: formatQuantity(weight),
  });
  return { path: ["chargeCount"], message };
};

export const findFixedChargeIssue = (
  fixedCharge: ChargeWeight | undefined,
  limits: ChargeLimits,
): LimitIssue | undefined => {
  const limit = listExceededLimits(fixedCharge, limits).at(0);
  if (!limit) return undefined;
  const message = i18n.t(`comparison.errors.${limit.kind}`, { limit: formatChargeLimit(limit) });
  return { path: ["fixedCharge"], message };
};

import { range } from "d3-array";
import type { z } from "zod";

import { i18n } from "../../i18n";
import type { Quantity } from "../../units";
import { createQuantityField, type QuantityRule } from "../fields";
import { MAXIMUM_CHARGE_FRACTION_DIGITS } from "./rules";

export type ChargeWeight = Quantity<"gr">;
export type ChargeSeries = { startCharge: ChargeWeight; step: ChargeWeight; chargeCount: number };

export const BLANK_WEIGHT: ChargeWeight = { text: "", unit: "gr" };

export const getWeightGr = (weight: ChargeWeight): number => Number(weight.text);

export const countTypedFractionDigits = ({ text }: Quantity): number =>
  text.split(".").at(1)?.length ?? 0;

/** Rounding to the decimal places of the operands removes the binary floating-point error. */
const calculateChargeWeight = (
  { startCharge, step }: ChargeSeries,
  index: number,
): ChargeWeight => {
  const fractionDigits = Math.max(
    1,
    countTypedFractionDigits(startCharge),
    countTypedFractionDigits(step),
  );
  const weightGr = getWeightGr(startCharge) + index * getWeightGr(step);
  return { text: weightGr.toFixed(fractionDigits), unit: "gr" };
};

export const calculateLastChargeWeight = (series: ChargeSeries): ChargeWeight =>
  calculateChargeWeight(series, series.chargeCount - 1);

export const listChargeWeights = (series: ChargeSeries): ChargeWeight[] =>
  range(series.chargeCount).map((index) => calculateChargeWeight(series, index));

export const createChargeWeightField = (
  rule: QuantityRule<"gr">,
): z.ZodType<ChargeWeight, ChargeWeight> =>
  createQuantityField(rule).refine(
    (weight) => countTypedFractionDigits(weight) <= MAXIMUM_CHARGE_FRACTION_DIGITS,
    {
      error: i18n.t("loadDevelopment.errors.tooPrecise", { count: MAXIMUM_CHARGE_FRACTION_DIGITS }),
      abort: true,
    },
  );

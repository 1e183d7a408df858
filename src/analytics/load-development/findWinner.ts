import { type ChargeLimits, type ChargeResult, isWithinLimits } from "../../validation";
import type { LimitedCharges } from "./chargeLimits";
import { type DispersionMeasure, rankVariants } from "./rankVariants";

/** Why `charge`, a variant of a comparison, may not be suggested, or `undefined` if it may. */
export const findVariantRestriction = (
  charge: ChargeResult,
  limits: ChargeLimits,
): "pressureSigns" | "chargeLimit" | undefined => {
  if (charge.hasPressureSigns) return "pressureSigns";
  return isWithinLimits(charge.weight, limits) ? undefined : "chargeLimit";
};

/**
 * The variant with the smallest `measure`, if it is proven to beat another and has no
 * restriction. None while a charge is unreadable.
 */
export const findWinner = (
  { charges, limits }: LimitedCharges,
  measure: DispersionMeasure = "meanRadius",
): ChargeResult | undefined => {
  if (limits.unreadable || charges.some(({ isUnreadable }) => isUnreadable)) return undefined;

  const variants = charges.filter(({ variant }) => variant);
  const tightest = rankVariants(variants, measure).at(0);
  if (!tightest || findVariantRestriction(tightest.charge, limits)) return undefined;
  return tightest.differences.some(({ isProven }) => isProven) ? tightest.charge : undefined;
};

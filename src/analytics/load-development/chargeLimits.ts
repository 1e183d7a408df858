import { least } from "d3-array";

import {
  type ChargeLimit,
  type ChargeLimits,
  type ChargeResult,
  type ChargeWeight,
  getWeightGr,
  isWithinLimits,
  type Load,
  type LoadTest,
  type WeighedCharge,
} from "../../validation";
import { findPressureCharge, listCharges, sortChargesByWeight } from "./charges";
import { listRelatedTests } from "./listRelatedTests";

/** The stored records in which other tests of a load and powder are found. */
export type LoadTestHistory = {
  loads: ReadonlyMap<string, Load>;
  tests: ReadonlyMap<string, LoadTest>;
  storedCharges: ReadonlyMap<string, ChargeResult>;
  unreadableChargeIds: readonly string[];
};

export type LimitedCharges = { charges: readonly ChargeResult[]; limits: ChargeLimits };

type LimitedTest = Pick<LoadTest, "id" | "loadId" | "powder" | "maximumCharge">;

const findLimitWeights = (
  test: LimitedTest,
  charges: readonly ChargeResult[],
): Record<keyof ChargeLimits, ChargeWeight | undefined> => ({
  pressure: findPressureCharge(charges)?.weight,
  maximum: test.maximumCharge,
  unreadable: charges.find(({ isUnreadable }) => isUnreadable)?.weight,
});

/** The lowest limits of `test`, which can be an unsaved draft, and of its related tests. */
export const findChargeLimits = (
  test: LimitedTest,
  charges: readonly ChargeResult[],
  { loads, tests, storedCharges, unreadableChargeIds }: LoadTestHistory,
): ChargeLimits => {
  const sources = [
    { sourceTest: undefined, weights: findLimitWeights(test, charges) },
    ...listRelatedTests(test, tests.values(), loads).map((sourceTest) => {
      const sourceCharges = listCharges(sourceTest, storedCharges, unreadableChargeIds);
      return { sourceTest, weights: findLimitWeights(sourceTest, sourceCharges) };
    }),
  ];

  const findLowestLimit = (kind: keyof ChargeLimits): ChargeLimit | undefined =>
    least(
      sources.flatMap(({ sourceTest, weights: { [kind]: weight } }) =>
        weight ? { weight, sourceTest } : [],
      ),
      ({ weight }) => getWeightGr(weight),
    );

  return {
    pressure: findLowestLimit("pressure"),
    maximum: findLowestLimit("maximum"),
    unreadable: findLowestLimit("unreadable"),
  };
};

/**
 * The charges that may be suggested, from the lightest. None while a charge is unreadable, and none
 * of a comparison, which does not vary the charge.
 */
export const listEligibleCharges = ({ charges, limits }: LimitedCharges): WeighedCharge[] =>
  limits.unreadable
    ? []
    : sortChargesByWeight(charges).filter(
        ({ weight, variant }) => !variant && isWithinLimits(weight, limits),
      );

import { least } from "d3-array";

import {
  type ChargeLimit,
  type ChargeLimits,
  type ChargeResult,
  getWeightGr,
  isWithinLimits,
  type LoadTest,
  type WeighedCharge,
} from "../../validation";
import { sortChargesByWeight } from "./charges";
import { isLimitedBy } from "./limitScope";
import { findLimitWeights, listTestLimits, type LoadTestHistory } from "./listTestLimits";

export type LimitedCharges = { charges: readonly ChargeResult[]; limits: ChargeLimits };

type LimitedTest = Pick<LoadTest, "id" | "loadId" | "powder" | "maximumCharge">;

/** The lowest limits of `test`, which can be an unsaved draft, and of the other tests of its powder. */
export const findChargeLimits = (
  test: LimitedTest,
  charges: readonly ChargeResult[],
  history: LoadTestHistory,
): ChargeLimits => {
  const load = history.loads.get(test.loadId);
  const testedLoads = [...history.loads.values()].filter(
    (other) => load && isLimitedBy(load, other),
  );
  const sources = [
    { sourceTest: undefined, weights: findLimitWeights(test, charges) },
    ...listTestLimits(testedLoads, history, test.powder)
      .filter(({ testId }) => testId !== test.id)
      .map((sourceTest) => ({ sourceTest, weights: sourceTest })),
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

import {
  type ChargeLimits,
  type ChargeResult,
  type ChargeWeight,
  getTestTimestamp,
  type Load,
  type LoadTest,
  type TestLimits,
} from "../../validation";
import { findPressureCharge, listCharges } from "./charges";
import { isSamePowder } from "./limitScope";

/** The stored records in which the limits of a load and powder are found. */
export type LoadTestHistory = {
  loads: ReadonlyMap<string, Load>;
  tests: ReadonlyMap<string, LoadTest>;
  storedCharges: ReadonlyMap<string, ChargeResult>;
  unreadableChargeIds: readonly string[];
};

type LimitWeights = Partial<Record<keyof ChargeLimits, ChargeWeight>>;

export const findLimitWeights = (
  test: Pick<LoadTest, "maximumCharge">,
  charges: readonly ChargeResult[],
): LimitWeights => ({
  pressure: findPressureCharge(charges)?.weight,
  maximum: test.maximumCharge,
  unreadable: charges.find(({ isUnreadable }) => isUnreadable)?.weight,
});

/** The limits of each test of `loads`, also a deleted one. Without `powder`, any powder counts. */
export const listTestLimits = (
  loads: readonly Load[],
  { tests, storedCharges, unreadableChargeIds }: LoadTestHistory,
  powder?: string,
): (TestLimits & LimitWeights)[] => {
  const loadIds = new Set(loads.map(({ id }) => id));
  const hasPowder = (test: { powder: string }): boolean =>
    test.powder !== "" && (powder === undefined || isSamePowder(test.powder, powder));

  const currentLimits = [...tests.values()]
    .filter((test) => loadIds.has(test.loadId) && hasPowder(test))
    .map((test) => ({
      testId: test.id,
      type: test.type,
      timestamp: getTestTimestamp(test),
      powder: test.powder,
      ...findLimitWeights(test, listCharges(test, storedCharges, unreadableChargeIds)),
    }));
  const retainedLimits = loads.flatMap((load) => load.retainedLimits ?? []).filter(hasPowder);

  return [...currentLimits, ...retainedLimits.map((limits) => ({ ...limits, isDeleted: true }))];
};

import {
  isLimitedBy,
  isRecipeLimitedBy,
  listTestLimits,
  type LoadTestHistory,
} from "../../../analytics";
import { hasLimit, type Load, type TestLimits } from "../../../validation";
import type { Database } from "../database";
import { saveRecords } from "../saveRecords";

type DeletedIds = Record<"loads" | "loadTests", ReadonlySet<string>>;

const getLoadTestHistory = (database: Database): LoadTestHistory => ({
  loads: database.getRecords("loads"),
  tests: database.getRecords("loadTests"),
  storedCharges: database.getRecords("chargeResults"),
  unreadableChargeIds: database.getCollection("chargeResults").skippedIds,
});

const usesLimitsOf = (load: Load, testedLoad: Load): boolean =>
  load.recipe?.charge ? isRecipeLimitedBy(load, testedLoad) : isLimitedBy(load, testedLoad);

const addRetainedLimits = (load: Load, addedLimits: readonly TestLimits[]): Load => {
  const allLimits = [...(load.retainedLimits ?? []), ...addedLimits];
  const limitsByTestId = new Map(allLimits.map((limits) => [limits.testId, limits]));
  return { ...load, retainedLimits: [...limitsByTestId.values()] };
};

/**
 * Precedes a deletion. The limits of a deleted test stay with its load, from which copies inherit
 * them. Those of a deleted load move to each load to which they apply.
 */
export const retainChargeLimits = (database: Database, deletedIds: DeletedIds): void => {
  if (deletedIds.loads.size === 0 && deletedIds.loadTests.size === 0) return;

  const history = getLoadTestHistory(database);
  const loads = [...history.loads.values()];
  const deletedLoads = loads.filter(({ id }) => deletedIds.loads.has(id));

  const changedLoads = loads
    .filter(({ id }) => !deletedIds.loads.has(id))
    .flatMap((load) => {
      const limitingLoads = deletedLoads.filter((deletedLoad) => usesLimitsOf(load, deletedLoad));
      const limits = [
        ...listTestLimits([load], history).filter(({ testId }) => deletedIds.loadTests.has(testId)),
        ...listTestLimits(limitingLoads, history),
      ].filter(hasLimit);
      return limits.length > 0 ? addRetainedLimits(load, limits) : [];
    });
  saveRecords(database, "loads", changedLoads);
};

import { isLimitedBy, listTestLimits, type LoadTestHistory } from "../../../analytics";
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

const addRetainedLimits = (load: Load, addedLimits: readonly TestLimits[]): Load => {
  const allLimits = [...(load.retainedLimits ?? []), ...addedLimits];
  const limitsByTestId = new Map(allLimits.map((limits) => [limits.testId, limits]));
  return { ...load, retainedLimits: [...limitsByTestId.values()] };
};

/** Precedes a deletion: copies the limits that it would remove to each load to which they apply. */
export const retainChargeLimits = (database: Database, deletedIds: DeletedIds): void => {
  if (deletedIds.loads.size === 0 && deletedIds.loadTests.size === 0) return;

  const history = getLoadTestHistory(database);
  const loads = [...history.loads.values()];
  const affectedLoadIds = new Set([
    ...deletedIds.loads,
    ...[...deletedIds.loadTests].map((testId) => history.tests.get(testId)?.loadId),
  ]);
  const sources = loads
    .filter(({ id }) => affectedLoadIds.has(id))
    .map((testedLoad) => ({
      testedLoad,
      limits: listTestLimits([testedLoad], history)
        .filter(
          ({ testId }) => deletedIds.loads.has(testedLoad.id) || deletedIds.loadTests.has(testId),
        )
        .filter(hasLimit),
    }));

  const changedLoads = loads
    .filter(({ id }) => !deletedIds.loads.has(id))
    .flatMap((load) => {
      const limits = sources.flatMap((source) =>
        isLimitedBy(load, source.testedLoad) ? source.limits : [],
      );
      return limits.length > 0 ? addRetainedLimits(load, limits) : [];
    });
  saveRecords(database, "loads", changedLoads);
};

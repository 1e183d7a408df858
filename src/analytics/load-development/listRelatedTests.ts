import { convertQuantity } from "../../units";
import { getOriginLoadId, isBlank, type Load, type LoadTest } from "../../validation";

/** Absorbs the rounding of a projectile weight that was typed again in another unit. */
const PROJECTILE_WEIGHT_TOLERANCE = 0.02;

const normalisePowder = (powder: string): string => powder.toLowerCase().replace(/[\s_-]/g, "");

/** Ignores case, spaces and hyphens. */
export const isSamePowder = (first: string, second: string): boolean =>
  normalisePowder(first) === normalisePowder(second);

export const isLighterProjectile = (weight: Load["weight"], otherWeight: Load["weight"]): boolean =>
  convertQuantity(weight, "gr") <
  (1 - PROJECTILE_WEIGHT_TOLERANCE) * convertQuantity(otherWeight, "gr");

/** A copy that was changed to a lighter projectile takes heavier charges, so it starts afresh. */
const isLimitedBy = (load: Load, testedLoad: Load): boolean =>
  getOriginLoadId(load) === getOriginLoadId(testedLoad) &&
  !isLighterProjectile(load.weight, testedLoad.weight);

/** The other `tests` with the powder of `test`, and with its load or one of the same origin. */
export const listRelatedTests = (
  test: Pick<LoadTest, "id" | "loadId" | "powder">,
  tests: Iterable<LoadTest>,
  loads: ReadonlyMap<string, Load>,
): LoadTest[] => {
  if (isBlank(test.powder)) return [];

  const load = loads.get(test.loadId);
  const loadIds = [...loads.values()]
    .filter((testedLoad) => load && isLimitedBy(load, testedLoad))
    .map(({ id }) => id);

  return [...tests].filter(
    (other) =>
      other.id !== test.id &&
      loadIds.includes(other.loadId) &&
      isSamePowder(other.powder, test.powder),
  );
};

import { convertQuantity } from "../../units";
import { getOriginLoadId, type Load } from "../../validation";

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
export const isLimitedBy = (load: Load, testedLoad: Load): boolean =>
  getOriginLoadId(load) === getOriginLoadId(testedLoad) &&
  !isLighterProjectile(load.weight, testedLoad.weight);

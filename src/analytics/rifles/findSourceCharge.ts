import type { ChargeResult, Load } from "../../validation";

/** The charge from which `load` was created, unless either has since been given another weight. */
export const findSourceCharge = (
  { sourceChargeId, recipe }: Load,
  storedCharges: ReadonlyMap<string, ChargeResult>,
): ChargeResult | undefined => {
  const charge = sourceChargeId === undefined ? undefined : storedCharges.get(sourceChargeId);
  return Number(charge?.weight?.text) === Number(recipe?.charge?.text) ? charge : undefined;
};

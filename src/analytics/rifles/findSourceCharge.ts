import type { ChargeResult, Load, LoadTest } from "../../validation";
import { isSamePowder, type LoadTestHistory } from "../load-development";

/** The charge from which `load` was created, while the recipe has its powder and its weight. */
export const findSourceCharge = (
  { sourceChargeId, recipe }: Load,
  { tests, storedCharges }: Pick<LoadTestHistory, "tests" | "storedCharges">,
): { charge: ChargeResult; test: LoadTest } | undefined => {
  const charge = sourceChargeId === undefined ? undefined : storedCharges.get(sourceChargeId);
  const test = charge && tests.get(charge.testId);
  if (!test) return undefined;

  const isSameCartridge =
    Number(charge.weight?.text) === Number(recipe?.charge?.text) &&
    isSamePowder(test.powder, recipe?.powder ?? "");
  return isSameCartridge ? { charge, test } : undefined;
};

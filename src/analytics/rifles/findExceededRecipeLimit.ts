import { least } from "d3-array";

import {
  type ExceededLimit,
  getOriginLoadId,
  getWeightGr,
  listExceededLimits,
  type Load,
} from "../../validation";
import { isLighterProjectile, listTestLimits, type LoadTestHistory } from "../load-development";

/** A stored load, or the valid values of one that is being edited or imported. */
export type RecipeDraft = Partial<
  Pick<Load, "id" | "rifleId" | "originLoadId" | "weight" | "recipe">
>;

/** A lighter projectile takes heavier charges, so the tests of a heavier one do not limit it. */
export const isRecipeLimitedBy = (draft: RecipeDraft, testedLoad: Load): boolean =>
  (testedLoad.rifleId === draft.rifleId ||
    getOriginLoadId(testedLoad) === (draft.originLoadId ?? draft.id)) &&
  !(draft.weight && isLighterProjectile(draft.weight, testedLoad.weight));

/**
 * The lowest limit that the charge of `draft` exceeds, among the tests of its rifle and its origin.
 * A recipe without a powder is checked against every tested powder.
 */
export const findExceededRecipeLimit = (
  draft: RecipeDraft,
  history: LoadTestHistory,
): ExceededLimit | undefined => {
  const { powder, charge } = draft.recipe ?? {};
  if (!charge) return undefined;

  const testedLoads = [...history.loads.values()].filter((load) => isRecipeLimitedBy(draft, load));
  const exceededLimits = listTestLimits(testedLoads, history, powder).flatMap((sourceTest) =>
    listExceededLimits(charge, {
      pressure: sourceTest.pressure && { weight: sourceTest.pressure, sourceTest },
      maximum: sourceTest.maximum && { weight: sourceTest.maximum, sourceTest },
    }),
  );
  return least(exceededLimits, ({ weight }) => getWeightGr(weight));
};

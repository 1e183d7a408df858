import { anovaftest } from "jstat";

import type { Point } from "./types";

type CentreMovementVerdict =
  "exceedsScatter" | "withinScatter" | "oneShotPerCharge" | "tooFewCharges";

const AXES = ["x", "y"] as const;
/** Two axes at 2.5% each give a false-positive rate of about 5%. */
const SIGNIFICANCE_LEVEL_PER_AXIS = 0.025;

/** One-way ANOVA on each axis. The axes are not pooled, because a strung group has two variances. */
export const assessCentreMovement = (
  impactsByCharge: readonly (readonly Point[])[],
): CentreMovementVerdict => {
  const groups = impactsByCharge.filter((impacts) => impacts.length > 0);
  if (groups.length < 2) return "tooFewCharges";
  if (groups.every((impacts) => impacts.length === 1)) return "oneShotPerCharge";

  // An axis on which all impacts are equal has a p-value of NaN, which is not significant.
  const isSignificant = AXES.some((axis) => {
    const pValue = anovaftest(groups.map((impacts) => impacts.map((impact) => impact[axis])));
    return pValue < SIGNIFICANCE_LEVEL_PER_AXIS;
  });
  return isSignificant ? "exceedsScatter" : "withinScatter";
};

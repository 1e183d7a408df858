import type { ShotDeviations } from "../../../ballistics";
import {
  type HitScenarioValues,
  parseTypedSpread,
  TYPED_GROUP_SHOT_COUNT,
  type TypedSpread,
} from "../../../validation";
import type { LoadMeasurement } from "../../rifles";
import { estimateVarianceFromSize } from "../../statistics/estimateVarianceFromSize";

/** A normal error is within this many standard deviations 19 times in 20. */
const MARGIN_Z_SCORE = 1.96;

const estimateDispersionMil = (groupSizeMil: number | undefined): number | undefined =>
  groupSizeMil === undefined
    ? undefined
    : Math.sqrt(estimateVarianceFromSize(groupSizeMil, TYPED_GROUP_SHOT_COUNT).variance);

/** A measured value replaces a typed one. `undefined` while a deviation has neither. */
export const selectShotDeviations = (
  { precision, velocity }: LoadMeasurement,
  typedSpread: TypedSpread,
  { windMarginMps, distanceMarginM }: HitScenarioValues,
): ShotDeviations | undefined => {
  const { groupSizeMil, velocityDeviationMps } = parseTypedSpread(typedSpread);
  const dispersionMil = precision?.dispersionMil ?? estimateDispersionMil(groupSizeMil.value);
  const muzzleVelocityMps = velocity?.standardDeviationMps ?? velocityDeviationMps.value;
  if (dispersionMil === undefined || muzzleVelocityMps === undefined) return undefined;

  return {
    dispersionMil,
    muzzleVelocityMps,
    crosswindMps: windMarginMps / MARGIN_Z_SCORE,
    distanceM: distanceMarginM / MARGIN_Z_SCORE,
  };
};

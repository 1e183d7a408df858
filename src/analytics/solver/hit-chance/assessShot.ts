import { sort } from "d3-array";

import {
  ERROR_SOURCES,
  type ErrorSource,
  type HitTarget,
  type ImpactCovariance,
  integrateOverTarget,
  listImpactErrors,
  type ShotDeviations,
  sumImpactErrors,
  type TrajectoryInput,
} from "../../../ballistics";

/** Everything but the distance that a hit probability depends on. */
export type HitModel = {
  trajectoryInput: TrajectoryInput;
  boreAngleRad: number;
  target: HitTarget;
  deviations: ShotDeviations;
};

/** `probabilityGain` is the rise of the hit probability if `source` alone had no error. */
type ErrorCost = { source: ErrorSource; probabilityGain: number };

export type ShotAssessment = {
  probability: number;
  covariance: ImpactCovariance;
  /** The greatest first. */
  errorCosts: ErrorCost[];
};

/** `undefined` if `distanceM` is unreachable. */
export const assessShot = (
  { trajectoryInput, boreAngleRad, target, deviations }: HitModel,
  distanceM: number,
): ShotAssessment | undefined => {
  const errors = listImpactErrors(trajectoryInput, boreAngleRad, [distanceM], deviations).at(0);
  if (!errors) return undefined;

  const covariance = sumImpactErrors(errors);
  const probability = integrateOverTarget(covariance, target);
  const errorCosts = ERROR_SOURCES.map((source) => ({
    source,
    probabilityGain: Math.max(
      0,
      integrateOverTarget(sumImpactErrors(errors, source), target) - probability,
    ),
  }));
  return { probability, covariance, errorCosts: sort(errorCosts, (cost) => -cost.probabilityGain) };
};

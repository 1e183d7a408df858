import { findBoreAngleRad } from "./findBoreAngleRad";
import { listImpactErrors, type ShotDeviations, sumImpactErrors } from "./impactErrors";
import { type HitTarget, integrateOverTarget } from "./integrateOverTarget";
import type { TrajectoryInput } from "./types";

type HitProbabilityOptions = {
  input: TrajectoryInput;
  distanceM: number;
  target: HitTarget;
  standardDeviations: ShotDeviations;
};

/**
 * The probability, from 0 to 1, that the centre of a first shot is on `target` when the aim is the
 * solution for `input`. It is 0 if the zero or `distanceM` is unreachable.
 */
export const calculateHitProbability = ({
  input,
  distanceM,
  target,
  standardDeviations,
}: HitProbabilityOptions): number => {
  if (!(distanceM > 0)) throw new RangeError(`distanceM must be positive, got ${distanceM}`);

  const boreAngleRad = findBoreAngleRad(input);
  if (boreAngleRad === undefined) return 0;

  const errors = listImpactErrors(input, boreAngleRad, [distanceM], standardDeviations).at(0);
  return errors ? integrateOverTarget(sumImpactErrors(errors), target) : 0;
};

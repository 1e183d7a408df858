import { range } from "d3-array";

import {
  findDistanceBelowM,
  integrateOverTarget,
  listImpactErrors,
  MAXIMUM_DISTANCE_M,
  sumImpactErrors,
} from "../../ballistics";
import type { HitModel } from "./assessShot";

export const RELIABLE_HIT_PROBABILITY = 0.9;

const INTERVAL_COUNT = 100;

/** Cubic spacing from 1 m serves pellets and bullets: 3 m apart at 25 m, and 24 m apart at 500 m. */
const CURVE_DISTANCES_M = range(INTERVAL_COUNT + 1)
  .map((index) => MAXIMUM_DISTANCE_M * (index / INTERVAL_COUNT) ** 3)
  .filter((distanceM) => distanceM >= 1);

export type HitCurvePoint = { distanceM: number; probability: number };

/** The hit probability over the whole flight, by ascending distance. */
export const calculateHitCurve = ({
  trajectoryInput,
  boreAngleRad,
  target,
  deviations,
}: HitModel): HitCurvePoint[] =>
  listImpactErrors(trajectoryInput, boreAngleRad, CURVE_DISTANCES_M, deviations).map(
    (errors, index) => ({
      distanceM: CURVE_DISTANCES_M[index],
      probability: integrateOverTarget(sumImpactErrors(errors), target),
    }),
  );

/** The longest distance with `RELIABLE_HIT_PROBABILITY`, or `undefined` if there is none. */
export const findReliableDistanceM = (curve: readonly HitCurvePoint[]): number | undefined => {
  const index = curve.findLastIndex(({ probability }) => probability >= RELIABLE_HIT_PROBABILITY);
  if (index === -1) return undefined;

  return (
    findDistanceBelowM(
      curve.slice(index),
      (point) => point.probability,
      RELIABLE_HIT_PROBABILITY,
    ) ?? curve[index].distanceM
  );
};

import { range } from "d3-array";

import {
  findDistanceBelowM,
  integrateOverTarget,
  listImpactErrors,
  MAXIMUM_DISTANCE_M,
  sumImpactErrors,
} from "../../../ballistics";
import type { HitModel } from "./assessShot";

const RELIABLE_HIT_PROBABILITY = 0.9;

const MINIMUM_CURVE_PROBABILITY = 0.1;
const INTERVAL_COUNT = 100;

/** The slow end of a flight costs the most steps, so the curve is extended only as needed. */
const SEGMENT_ENDS_M = [150, 500, 1250, MAXIMUM_DISTANCE_M];

/** Cubic spacing from 1 m serves pellets and bullets: 3 m apart at 25 m, and 24 m apart at 500 m. */
const CURVE_DISTANCES_M = range(INTERVAL_COUNT + 1)
  .map((index) => MAXIMUM_DISTANCE_M * (index / INTERVAL_COUNT) ** 3)
  .filter((distanceM) => distanceM >= 1);

export type HitCurvePoint = { distanceM: number; probability: number };

const listCurvePoints = (
  { trajectoryInput, boreAngleRad, target, deviations }: HitModel,
  distancesM: readonly number[],
): HitCurvePoint[] =>
  listImpactErrors(trajectoryInput, boreAngleRad, distancesM, deviations).map((errors, index) => ({
    distanceM: distancesM[index],
    probability: integrateOverTarget(sumImpactErrors(errors), target),
  }));

const isRelevant = ({ probability }: HitCurvePoint): boolean =>
  probability >= MINIMUM_CURVE_PROBABILITY;

/** By ascending distance. It ends below `MINIMUM_CURVE_PROBABILITY`, or with the flight. */
export const calculateHitCurve = (model: HitModel): HitCurvePoint[] => {
  const curve: HitCurvePoint[] = [];
  for (const endM of SEGMENT_ENDS_M) {
    const distancesM = CURVE_DISTANCES_M.slice(curve.length).filter(
      (distanceM) => distanceM <= endM,
    );
    const points = listCurvePoints(model, distancesM);
    curve.push(...points);
    if (points.length < distancesM.length || !isRelevant(curve[curve.length - 1])) break;
  }
  return curve.slice(0, curve.findLastIndex(isRelevant) + 2);
};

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

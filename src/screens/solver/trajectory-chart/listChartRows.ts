import { nice, ticks } from "d3-array";

import { integrateFlight, type TrajectoryRow } from "../../../ballistics";
import type { SolverSetup } from "../../../hooks";
import { convertValue } from "../../../units";
import { DISTANCE_RULE, getRangeInUnit } from "../../../validation";

const APPROXIMATE_SAMPLE_COUNT = 150;
const RANGE_TO_TARGET_RATIO = 1.5;

/** Rows at round distances to about one and a half times the target's, and at the target. */
export const listChartRows = ({
  trajectoryInput,
  boreAngleRad,
  input,
}: SolverSetup): TrajectoryRow[] => {
  const { text, unit } = input.distance;
  const targetDistance = Number(text);
  const [, roundMaximum] = nice(0, targetDistance * RANGE_TO_TARGET_RATIO, 5);
  const maximum = Math.min(roundMaximum, getRangeInUnit(DISTANCE_RULE, unit).maximum);

  const distancesM = [...ticks(0, maximum, APPROXIMATE_SAMPLE_COUNT), targetDistance]
    .sort((first, second) => first - second)
    .map((distance) => convertValue(distance, unit, "m"));
  return integrateFlight(trajectoryInput, boreAngleRad, distancesM);
};

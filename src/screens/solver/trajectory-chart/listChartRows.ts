import { tickStep } from "d3-array";

import { listTableDistances } from "../../../analytics";
import { integrateFlight, type TrajectoryRow } from "../../../ballistics";
import type { SolverSetup } from "../../../hooks";
import { convertValue } from "../../../units";

const APPROXIMATE_SAMPLE_COUNT = 150;

/** Rows at round distances up to `maximum`, in the target's unit, and at a target within it. */
export const listChartRows = (
  { trajectoryInput, boreAngleRad, input }: SolverSetup,
  maximum: number,
): TrajectoryRow[] => {
  const { text, unit } = input.distance;
  const step = tickStep(0, maximum, APPROXIMATE_SAMPLE_COUNT);
  const distancesM = listTableDistances({ step, maximum }, [Math.min(Number(text), maximum)]).map(
    (distance) => convertValue(distance, unit, "m"),
  );
  return integrateFlight(trajectoryInput, boreAngleRad, distancesM);
};

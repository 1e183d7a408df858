import { bisectLeft, sort } from "d3-array";

import { convertValue } from "../units";
import { integrateFlight } from "./integrateFlight";
import type { TrajectoryInput, TrajectoryRow } from "./types";
import { calculateCrosswindMps, calculateHeadwindMps } from "./wind";

/** One standard deviation of each independent, normal error. `dispersionMil` is per axis. */
export type ShotDeviations = {
  dispersionMil: number;
  muzzleVelocityMps: number;
  crosswindMps: number;
  distanceM: number;
};

export const ERROR_SOURCES = ["crosswind", "distance", "dispersion", "muzzleVelocity"] as const;
export type ErrorSource = (typeof ERROR_SOURCES)[number];

/** Of the impact position, in mm², with x to the right and y up. */
export type ImpactCovariance = { xx: number; yy: number; xy: number };

type ImpactErrors = Record<ErrorSource, ImpactCovariance>;

/** (0.01 mm)². It keeps a sum positive definite without dispersion. */
const MINIMUM_VARIANCE_MM2 = 1e-4;

/** Limits the range error at a distance that is shorter than the error itself. */
const MINIMUM_RANGED_FRACTION = 0.5;

const addCrosswind = (input: TrajectoryInput, changeMps: number): TrajectoryInput => {
  const crosswindMps =
    calculateCrosswindMps(input.windSpeedMps, input.windDirectionDeg) + changeMps;
  const headwindMps = calculateHeadwindMps(input.windSpeedMps, input.windDirectionDeg);
  return {
    ...input,
    windSpeedMps: Math.hypot(crosswindMps, headwindMps),
    windDirectionDeg: convertValue(Math.atan2(crosswindMps, headwindMps), "rad", "°"),
  };
};

/** A sight corrects an angle, so the miss is the difference of both angles at the distance of `row`. */
const calculateMissCovariance = (
  row: TrajectoryRow,
  changedRow: TrajectoryRow,
): ImpactCovariance => {
  const distanceRatio = row.distanceM / changedRow.distanceM;
  const xMm = changedRow.totalDriftMm * distanceRatio - row.totalDriftMm;
  const yMm = changedRow.totalPathMm * distanceRatio - row.totalPathMm;
  return { xx: xMm * xMm, yy: yMm * yMm, xy: xMm * yMm };
};

/**
 * The linearised effect of each error, from a change of one deviation. Returns an element for each
 * of `ascendingDistancesM`, which must be positive, that every flight reaches.
 */
export const listImpactErrors = (
  input: TrajectoryInput,
  boreAngleRad: number,
  ascendingDistancesM: readonly number[],
  deviations: ShotDeviations,
): ImpactErrors[] => {
  const listRows = (flightInput: TrajectoryInput): TrajectoryRow[] =>
    integrateFlight(flightInput, boreAngleRad, ascendingDistancesM);

  const getRangedDistanceM = (distanceM: number): number =>
    Math.max(distanceM - deviations.distanceM, distanceM * MINIMUM_RANGED_FRACTION);

  // A range error changes no flight, so one flight serves the true and the ranged distances.
  const allDistancesM = sort([
    ...ascendingDistancesM,
    ...ascendingDistancesM.map(getRangedDistanceM),
  ]);
  const allRows = integrateFlight(input, boreAngleRad, allDistancesM);
  const getRow = (distanceM: number): TrajectoryRow =>
    allRows[bisectLeft(allDistancesM, distanceM)];
  const reachM = allRows.at(-1)?.distanceM ?? 0;
  const rows = ascendingDistancesM.filter((distanceM) => distanceM <= reachM).map(getRow);
  const windRows = listRows(addCrosswind(input, deviations.crosswindMps));
  const velocityRows = listRows({
    ...input,
    muzzleVelocityMps: input.muzzleVelocityMps + deviations.muzzleVelocityMps,
  });

  return rows.slice(0, Math.min(windRows.length, velocityRows.length)).map((row, index) => {
    const dispersionMm2 = (deviations.dispersionMil * row.distanceM) ** 2;
    return {
      crosswind: calculateMissCovariance(row, windRows[index]),
      distance: calculateMissCovariance(row, getRow(getRangedDistanceM(row.distanceM))),
      dispersion: { xx: dispersionMm2, yy: dispersionMm2, xy: 0 },
      muzzleVelocity: calculateMissCovariance(row, velocityRows[index]),
    };
  });
};

/** The covariance of all `errors` together, other than `omittedSource`. */
export const sumImpactErrors = (
  errors: ImpactErrors,
  omittedSource?: ErrorSource,
): ImpactCovariance =>
  ERROR_SOURCES.filter((source) => source !== omittedSource)
    .map((source) => errors[source])
    .reduce(
      (total, { xx, yy, xy }) => ({ xx: total.xx + xx, yy: total.yy + yy, xy: total.xy + xy }),
      { xx: MINIMUM_VARIANCE_MM2, yy: MINIMUM_VARIANCE_MM2, xy: 0 },
    );

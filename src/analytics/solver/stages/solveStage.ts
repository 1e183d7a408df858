import { flatGroup, sort } from "d3-array";
import { scaleLinear } from "d3-scale";

import { integrateFlight, type TrajectoryInput, type TrajectoryRow } from "../../../ballistics";
import { convertQuantity, type Correction, MM_PER_M } from "../../../units";
import type { StageTarget } from "../../../validation";
import { calculateCorrections, type SolverSetup } from "..";
import type { WindBracket } from "./windBracket";

export type TargetSolution = {
  /** In the solver's wind. */
  elevation: Correction;
  /** One for each speed of the wind bracket. */
  windages: Correction[];
  /** How far a crossing target moves during the flight. */
  lead?: Correction;
};

const getDistanceM = ({ distance }: StageTarget): number => convertQuantity(distance, "m");

/** Turning right by `bearingDeg` moves the wind anticlockwise and the azimuth clockwise. */
const applyBearing = (input: TrajectoryInput, bearingDeg: number): TrajectoryInput => ({
  ...input,
  windDirectionDeg: (input.windDirectionDeg - bearingDeg + 360) % 360,
  coriolis: input.coriolis && {
    ...input.coriolis,
    azimuthDeg: (input.coriolis.azimuthDeg + bearingDeg + 360) % 360,
  },
});

/** The row of each target within reach. Targets on one line of sight share a flight. */
const integrateTargets = (
  { trajectoryInput, boreAngleRad }: SolverSetup,
  targets: readonly StageTarget[],
  windSpeedMps: number,
): Map<StageTarget, TrajectoryRow> => {
  const sightLines = flatGroup(
    sort(targets, getDistanceM),
    ({ shotAngle }) => Number(shotAngle?.text ?? 0),
    ({ bearing }) => Number(bearing?.text ?? 0),
  );

  return new Map(
    sightLines.flatMap(([shotAngleDeg, bearingDeg, lineTargets]) =>
      integrateFlight(
        { ...applyBearing(trajectoryInput, bearingDeg), shotAngleDeg, windSpeedMps },
        boreAngleRad,
        lineTargets.map(getDistanceM),
      ).map((row, index) => [lineTargets[index], row] as const),
    ),
  );
};

/**
 * One entry for each of `targets`, `undefined` for one out of reach. The wind direction and the
 * azimuth of `setup` are those at bearing 0. Its distance and its shot angle are not used.
 */
export const solveStage = (
  setup: SolverSetup,
  targets: readonly StageTarget[],
  windBracket: WindBracket,
): (TargetSolution | undefined)[] => {
  const { rifle } = setup.profile;
  const windSpeedsMps = windBracket.map((windSpeed) => convertQuantity(windSpeed, "m/s"));
  const rowsByWind = windSpeedsMps.map((speedMps) => integrateTargets(setup, targets, speedMps));
  // The elevation and the flight time are so nearly linear in the wind speed that the solver's
  // wind needs no third flight. The windage is not, so each bound has its own.
  const interpolateAtSolverWind = (values: number[]): number =>
    scaleLinear(windSpeedsMps, values)(setup.trajectoryInput.windSpeedMps);

  return targets.map((target) => {
    const rows = rowsByWind.flatMap((rowsByTarget) => rowsByTarget.get(target) ?? []);
    if (rows.length < windBracket.length) return undefined;

    const corrections = rows.map((row) => calculateCorrections(row, rifle));
    const elevation = {
      ...corrections[0].elevation,
      offsetMm: interpolateAtSolverWind(corrections.map((entry) => entry.elevation.offsetMm)),
    };
    const timeOfFlightS = interpolateAtSolverWind(rows.map((row) => row.timeOfFlightS));
    return {
      elevation,
      windages: corrections.map(({ windage }) => windage),
      lead: target.crossingSpeed && {
        ...elevation,
        offsetMm: convertQuantity(target.crossingSpeed, "m/s") * timeOfFlightS * MM_PER_M,
      },
    };
  });
};

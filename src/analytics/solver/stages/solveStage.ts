import { flatGroup, sort } from "d3-array";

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
  const rowsByWind = [setup.input.windSpeed, ...windBracket].map((windSpeed) =>
    integrateTargets(setup, targets, convertQuantity(windSpeed, "m/s")),
  );

  return targets.map((target) => {
    const [row, lowWindRow, highWindRow] = rowsByWind.map((rows) => rows.get(target));
    if (!row || !lowWindRow || !highWindRow) return undefined;

    const { elevation } = calculateCorrections(row, rifle);
    return {
      elevation,
      windages: [lowWindRow, highWindRow].map(
        (windRow) => calculateCorrections(windRow, rifle).windage,
      ),
      lead: target.crossingSpeed && {
        ...elevation,
        offsetMm: convertQuantity(target.crossingSpeed, "m/s") * row.timeOfFlightS * MM_PER_M,
      },
    };
  });
};

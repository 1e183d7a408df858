import { solveTrajectory } from "./solveTrajectory";
import type { TrajectoryInput } from "./types";

export const TRUING_PARAMETERS = ["velocity", "bc"] as const;
export type TruingParameter = (typeof TRUING_PARAMETERS)[number];

/** The largest plausible change of each parameter, as a fraction of its value. */
export const TRUING_LIMITS: Record<TruingParameter, number> = { velocity: 0.05, bc: 0.2 };

/** If the limits differ by less elevation than this, an observation cannot tell them apart. */
const MINIMUM_ELEVATION_SPAN_MIL = 0.2;

/** Convergence is superlinear, so the error after a step of this size is much smaller than it. */
const SCALE_STEP_TOLERANCE = 1e-3;
const MAXIMUM_ITERATION_COUNT = 20;

/** `elevationMil` is the correction that hit at `distanceM`, positive up. */
export type TruingObservation = { distanceM: number; elevationMil: number };

export type TruingScaleResult =
  /** `scalePerMil` is the mean change of `scale` per MIL of observed elevation. */
  | { status: "solved"; scale: number; scalePerMil: number }
  | { status: "implausible" | "insensitive" | "unreachable" };

const scaleParameter = (
  input: TrajectoryInput,
  parameter: TruingParameter,
  scale: number,
): TrajectoryInput =>
  parameter === "velocity"
    ? { ...input, muzzleVelocityMps: input.muzzleVelocityMps * scale }
    : {
        ...input,
        ballisticCoefficient: input.ballisticCoefficient * scale,
        ballisticCoefficientBands: input.ballisticCoefficientBands?.map((band) => ({
          ...band,
          ballisticCoefficient: band.ballisticCoefficient * scale,
        })),
      };

/** The elevation at each of `distancesM` that is reached, with the zero solved again. */
export const solveElevationsMil = (
  input: TrajectoryInput,
  distancesM: readonly number[],
): number[] => {
  const result = solveTrajectory(input, distancesM);
  return result.status === "solved"
    ? result.rows.map((row) => -row.totalPathMm / row.distanceM)
    : [];
};

export const solveElevationMil = (input: TrajectoryInput, distanceM: number): number | undefined =>
  solveElevationsMil(input, [distanceM]).at(0);

type Trial = { scale: number; errorMil: number };

/** Finds, by the secant method, the factor on `parameter` that reproduces `observation`. */
export const findTruingScale = (
  input: TrajectoryInput,
  parameter: TruingParameter,
  observation: TruingObservation,
): TruingScaleResult => {
  const runTrial = (scale: number): Trial | undefined => {
    const scaledInput = scaleParameter(input, parameter, scale);
    const elevationMil = solveElevationMil(scaledInput, observation.distanceM);
    if (elevationMil === undefined) return undefined;
    return { scale, errorMil: elevationMil - observation.elevationMil };
  };

  const lower = runTrial(1 - TRUING_LIMITS[parameter]);
  const upper = runTrial(1 + TRUING_LIMITS[parameter]);
  if (!lower || !upper) return { status: "unreachable" };

  const spanMil = Math.abs(lower.errorMil - upper.errorMil);
  if (spanMil < MINIMUM_ELEVATION_SPAN_MIL) return { status: "insensitive" };
  if (lower.errorMil * upper.errorMil > 0) return { status: "implausible" };

  const scalePerMil = (upper.scale - lower.scale) / spanMil;
  let [previous, latest] = [upper, lower];
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration += 1) {
    const slopeMil = (latest.errorMil - previous.errorMil) / (latest.scale - previous.scale);
    const scale = latest.scale - latest.errorMil / slopeMil;
    if (Math.abs(scale - latest.scale) < SCALE_STEP_TOLERANCE)
      return { status: "solved", scale, scalePerMil };

    const trial = runTrial(scale);
    if (!trial) return { status: "unreachable" };
    [previous, latest] = [latest, trial];
  }
  return { status: "implausible" };
};

import type { NumberRange } from "../units";
import { integrateFlight } from "./integrateFlight";
import type { Atmosphere, DragModel, TrajectoryInput } from "./types";

/** ICAO sea level, to which makers refer the velocities on a box. */
const STANDARD_ATMOSPHERE: Atmosphere = {
  temperatureC: 15,
  stationPressureHpa: 1013.25,
  humidityPercent: 0,
};

/** Below this, rounding both velocities to 1 m/s can change the BC by more than 5%. */
const MINIMUM_VELOCITY_LOSS_MPS = 20;

export const BC_RANGE: NumberRange = { minimum: 0.01, maximum: 1.2 };
const BC_RELATIVE_TOLERANCE = 1e-4;

type VelocityPair = {
  dragModel: DragModel;
  muzzleVelocityMps: number;
  /** The velocity at `distanceM`. */
  velocityMps: number;
  distanceM: number;
  atmosphere?: Atmosphere;
};

export type BallisticCoefficientResult =
  | { status: "solved"; ballisticCoefficient: number }
  | { status: "not-slower" | "too-close" | "out-of-range" };

/** Finds by bisection the BC with which a level shot without wind slows to `velocityMps`. */
export const findBallisticCoefficient = ({
  dragModel,
  muzzleVelocityMps,
  velocityMps,
  distanceM,
  atmosphere = STANDARD_ATMOSPHERE,
}: VelocityPair): BallisticCoefficientResult => {
  if (velocityMps > muzzleVelocityMps) return { status: "not-slower" };
  if (muzzleVelocityMps - velocityMps < MINIMUM_VELOCITY_LOSS_MPS) return { status: "too-close" };

  const isTooSlow = (ballisticCoefficient: number): boolean => {
    const input: TrajectoryInput = {
      dragModel,
      ballisticCoefficient,
      muzzleVelocityMps,
      atmosphere,
      shotAngleDeg: 0,
      windSpeedMps: 0,
      windDirectionDeg: 0,
      // These do not affect the velocity.
      massGrains: 1,
      sightHeightMm: 0,
      zeroDistanceM: distanceM,
      zeroHeightMm: 0,
      zeroAtmosphere: atmosphere,
    };
    const row = integrateFlight(input, 0, [distanceM]).at(0);
    return !row || row.velocityMps < velocityMps;
  };

  let { minimum: lowBc, maximum: highBc } = BC_RANGE;
  if (!isTooSlow(lowBc) || isTooSlow(highBc)) return { status: "out-of-range" };

  while (highBc / lowBc - 1 > BC_RELATIVE_TOLERANCE) {
    const middleBc = Math.sqrt(lowBc * highBc);
    if (isTooSlow(middleBc)) lowBc = middleBc;
    else highBc = middleBc;
  }
  return { status: "solved", ballisticCoefficient: highBc };
};

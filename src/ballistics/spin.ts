import { convertValue } from "../units";
import { calculateDryDensityRatio } from "./atmosphere";
import { calculateMuzzleVelocityMps } from "./calculateMuzzleVelocityMps";
import type { BulletSpin, TrajectoryInput } from "./types";
import { calculateCrosswindMps } from "./wind";

// The coefficients are those of empirical formulas in imperial units; docs/solver-model.md lists them.

const MILLER_REFERENCE_VELOCITY_MPS = convertValue(2800, "fps", "m/s");
const TWIST_SIGNS = { right: 1, left: -1 } as const;

type StabilityInput = Pick<
  TrajectoryInput,
  "massGrains" | "muzzleVelocityMps" | "powder" | "atmosphere"
>;

/** Miller's gyroscopic stability factor at the muzzle, corrected for velocity and air density. */
export const calculateStabilityFactor = (spin: BulletSpin, input: StabilityInput): number => {
  const twistCalibres = spin.twistMmPerTurn / spin.diameterMm;
  const lengthCalibres = spin.lengthMm / spin.diameterMm;
  const diameterIn = convertValue(spin.diameterMm, "mm", "in");
  const standardFactor =
    (30 * input.massGrains) /
    (twistCalibres ** 2 * diameterIn ** 3 * lengthCalibres * (1 + lengthCalibres ** 2));
  const velocityRatio = calculateMuzzleVelocityMps(input) / MILLER_REFERENCE_VELOCITY_MPS;

  return (standardFactor * Math.cbrt(velocityRatio)) / calculateDryDensityRatio(input.atmosphere);
};

/** Litz's spin drift after one second of flight, positive to the right. */
export const calculateDriftFactorMm = (spin: BulletSpin, stabilityFactor: number): number =>
  TWIST_SIGNS[spin.twistDirection] * convertValue(1.25 * (stabilityFactor + 1.2), "in", "mm");

export const calculateSpinDriftMm = (driftFactorMm: number, timeOfFlightS: number): number =>
  timeOfFlightS > 0 ? driftFactorMm * timeOfFlightS ** 1.83 : 0;

/** Litz's aerodynamic jump, positive up. A positive `crosswindMps` blows from the right. */
export const calculateJumpMil = (
  spin: BulletSpin,
  stabilityFactor: number,
  crosswindMps: number,
): number => {
  const lengthCalibres = spin.lengthMm / spin.diameterMm;
  const jumpMoaPerMph = 0.01 * stabilityFactor - 0.0024 * lengthCalibres + 0.032;
  const jumpMoa = jumpMoaPerMph * convertValue(crosswindMps, "m/s", "mph");
  return TWIST_SIGNS[spin.twistDirection] * convertValue(jumpMoa, "MOA", "MIL");
};

type SpinFactors = { driftFactorMm: number; jumpMil: number };

/** The constants of one flight. Each is 0 unless `input` includes its correction. */
export const calculateSpinFactors = (input: TrajectoryInput): SpinFactors => {
  const { spin, includesSpinDrift, includesCrosswindJump } = input;
  if (!spin) return { driftFactorMm: 0, jumpMil: 0 };

  const stabilityFactor = calculateStabilityFactor(spin, input);
  const crosswindMps = calculateCrosswindMps(input.windSpeedMps, input.windDirectionDeg);
  return {
    driftFactorMm: includesSpinDrift ? calculateDriftFactorMm(spin, stabilityFactor) : 0,
    jumpMil: includesCrosswindJump ? calculateJumpMil(spin, stabilityFactor, crosswindMps) : 0,
  };
};

import { convertValue, MM_PER_M } from "../units";
import { createZeroInput } from "./createZeroInput";
import { integrateFlight } from "./integrateFlight";
import type { TrajectoryInput } from "./types";

const TOLERANCE_RAD = 1e-7;
const MAXIMUM_BRACKET_RAD = convertValue(15, "°", "rad");

/**
 * Finds by bisection the angle between bore and line of sight that puts a level shot without wind
 * at `zeroHeightMm` at `zeroDistanceM`. Returns `undefined` if the zero is unreachable.
 */
export const findBoreAngleRad = (input: TrajectoryInput): number | undefined => {
  const { sightHeightMm, zeroDistanceM, zeroHeightMm } = input;
  const zeroInput = createZeroInput(input);
  const zeroDistanceMm = zeroDistanceM * MM_PER_M;

  /** Positive for a high shot. A shot that falls short counts as infinitely low. */
  const calculateMissRad = (boreAngleRad: number): number => {
    const row = integrateFlight(zeroInput, boreAngleRad, [zeroDistanceM]).at(0);
    return row ? (row.pathMm - zeroHeightMm) / zeroDistanceMm : -Infinity;
  };

  // A bore that points straight at the zero point always hits low.
  let lowAngleRad = Math.atan((sightHeightMm + zeroHeightMm) / zeroDistanceMm);
  const initialMissRad = Math.max(-calculateMissRad(lowAngleRad), TOLERANCE_RAD);

  let bracketRad = Math.min(2 * initialMissRad, MAXIMUM_BRACKET_RAD);
  while (calculateMissRad(lowAngleRad + bracketRad) < 0) {
    if (bracketRad === MAXIMUM_BRACKET_RAD) return undefined;
    bracketRad = Math.min(2 * bracketRad, MAXIMUM_BRACKET_RAD);
  }

  while (bracketRad > TOLERANCE_RAD) {
    bracketRad /= 2;
    const middleAngleRad = lowAngleRad + bracketRad;
    const missRad = calculateMissRad(middleAngleRad);
    if (Math.abs(missRad) < TOLERANCE_RAD) return middleAngleRad;
    if (missRad < 0) lowAngleRad = middleAngleRad;
  }
  return lowAngleRad + bracketRad;
};

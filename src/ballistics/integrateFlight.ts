import { convertValue, MM_PER_M, STANDARD_GRAVITY_MPS2 } from "../units";
import { createAirProfile } from "./atmosphere";
import { calculateMuzzleVelocityMps } from "./calculateMuzzleVelocityMps";
import { calculateCoriolisRates } from "./calculateCoriolisRates";
import { createZeroInput } from "./createZeroInput";
import {
  DRAG_CONSTANT,
  findSpeedBand,
  LAST_MACH_INDEX,
  listSpeedBands,
  MACH_PITCH,
  UNIFORM_DRAG_TABLES,
} from "./drag";
import { calculateZeroLateralMil } from "./lateralOffset";
import { calculateSpinDriftMm, calculateSpinFactors } from "./spin";
import type { TrajectoryInput, TrajectoryRow } from "./types";
import { calculateCrosswindMps, calculateHeadwindMps, calculateWindDriftMm } from "./wind";

const STEP_S = 0.0005;
const HALF_STEP_S = STEP_S / 2;
const MAXIMUM_STEP_COUNT = 30_000;
const MINIMUM_FORWARD_SPEED_MPS = 15;

/** Air properties are held while the height stays within this margin: 0.005% in density. */
const AIR_LAYER_MARGIN_M = 0.5;

/** The angle of the spin drift at the zero distance, which zeroing has put into the sight. */
const calculateAbsorbedDriftMil = (input: TrajectoryInput, boreAngleRad: number): number => {
  const zeroInput = createZeroInput(input);
  const row = integrateFlight({ ...zeroInput, includesSpinDrift: false }, boreAngleRad, [
    input.zeroDistanceM,
  ]).at(0);
  if (!row) return 0;

  const { driftFactorMm } = calculateSpinFactors(zeroInput);
  return calculateSpinDriftMm(driftFactorMm, row.timeOfFlightS) / row.distanceM;
};

/**
 * Integrates one point-mass flight with the midpoint method and returns a row for each of
 * `ascendingDistancesM` that it reaches. The x axis is the line of sight; y is perpendicular to it.
 *
 * Hermes has no JIT, so the step loop keeps its state in scalar locals and inlines the drag lookup.
 */
export const integrateFlight = (
  input: TrajectoryInput,
  boreAngleRad: number,
  ascendingDistancesM: readonly number[],
): TrajectoryRow[] => {
  const { sqrt } = Math;
  const { windSpeedMps, windDirectionDeg } = input;
  const muzzleVelocityMps = calculateMuzzleVelocityMps(input);
  const massKg = convertValue(input.massGrains, "gr", "kg");
  const dragTable = UNIFORM_DRAG_TABLES[input.dragModel];
  const lastMachIndex = LAST_MACH_INDEX;
  const speedBands = listSpeedBands(input);
  const getAirProperties = createAirProfile(input.atmosphere);

  const shotAngleRad = convertValue(input.shotAngleDeg, "°", "rad");
  const sinShotAngle = Math.sin(shotAngleRad);
  const cosShotAngle = Math.cos(shotAngleRad);
  const gravityXMps2 = -STANDARD_GRAVITY_MPS2 * sinShotAngle;
  const gravityYMps2 = -STANDARD_GRAVITY_MPS2 * cosShotAngle;
  const crosswindMps = calculateCrosswindMps(windSpeedMps, windDirectionDeg);
  const headwindMps = calculateHeadwindMps(windSpeedMps, windDirectionDeg);
  const windXMps = -headwindMps * cosShotAngle;
  const windYMps = headwindMps * sinShotAngle;
  const { driftFactorMm, jumpMil } = calculateSpinFactors(input);
  const absorbedDriftMil = driftFactorMm === 0 ? 0 : calculateAbsorbedDriftMil(input, boreAngleRad);
  const { horizontalMilPerS, verticalMilPerS } = calculateCoriolisRates(input.coriolis);
  const zeroLateralMil = calculateZeroLateralMil(input);
  const { verticalMil = 0, horizontalMil = 0 } = input.impactOffset ?? {};

  let stepCount = 0;
  let xM = 0;
  let xSumM = 0;
  let yM = -input.sightHeightMm / MM_PER_M;
  let velocityXMps = muzzleVelocityMps * Math.cos(boreAngleRad);
  let velocityYMps = muzzleVelocityMps * Math.sin(boreAngleRad);
  // Velocity change over half a step, at the acceleration of the latest step.
  let halfStepChangeXMps = 0;
  let halfStepChangeYMps = 0;

  // These hold within one air layer and one speed band. The empty layer forces the first update.
  let layerBottomM = Infinity;
  let layerTopM = -Infinity;
  let bandMinimumMps = 0;
  let bandMaximumMps = 0;
  let dragFactor = 0;
  let machIndexPerMps = 1 / (getAirProperties(0).speedOfSoundMps * MACH_PITCH);

  const rows: TrajectoryRow[] = [];
  for (const distanceM of ascendingDistancesM) {
    while (xM < distanceM) {
      if (velocityXMps < MINIMUM_FORWARD_SPEED_MPS || stepCount === MAXIMUM_STEP_COUNT) return rows;

      // The midpoint is predicted from the previous step, so that each step looks drag up once.
      const airVelocityXMps = velocityXMps + halfStepChangeXMps - windXMps;
      const airVelocityYMps = velocityYMps + halfStepChangeYMps - windYMps;
      const airspeedMps = sqrt(
        airVelocityXMps * airVelocityXMps + airVelocityYMps * airVelocityYMps,
      );
      const heightM = xM * sinShotAngle + yM * cosShotAngle;

      if (
        heightM < layerBottomM ||
        heightM > layerTopM ||
        airspeedMps < bandMinimumMps ||
        airspeedMps >= bandMaximumMps
      ) {
        const air = getAirProperties(heightM);
        const band = findSpeedBand(speedBands, airspeedMps);
        layerBottomM = heightM - AIR_LAYER_MARGIN_M;
        layerTopM = heightM + AIR_LAYER_MARGIN_M;
        bandMinimumMps = band.minimumMps;
        bandMaximumMps = band.maximumMps;
        dragFactor = (DRAG_CONSTANT * air.densityKgPerM3) / band.ballisticCoefficient;
        machIndexPerMps = 1 / (air.speedOfSoundMps * MACH_PITCH);
      }

      let machIndex = airspeedMps * machIndexPerMps;
      if (machIndex > lastMachIndex) machIndex = lastMachIndex;
      const lowerIndex = machIndex | 0;
      const lowerCoefficient = dragTable[lowerIndex];
      const dragCoefficient =
        lowerCoefficient +
        (dragTable[lowerIndex + 1] - lowerCoefficient) * (machIndex - lowerIndex);
      const dragRatePerS = dragFactor * dragCoefficient * airspeedMps;

      halfStepChangeXMps = (gravityXMps2 - dragRatePerS * airVelocityXMps) * HALF_STEP_S;
      halfStepChangeYMps = (gravityYMps2 - dragRatePerS * airVelocityYMps) * HALF_STEP_S;
      const midpointVelocityXMps = velocityXMps + halfStepChangeXMps;
      const midpointVelocityYMps = velocityYMps + halfStepChangeYMps;
      xM += midpointVelocityXMps * STEP_S;
      yM += midpointVelocityYMps * STEP_S;
      velocityXMps = midpointVelocityXMps + halfStepChangeXMps;
      velocityYMps = midpointVelocityYMps + halfStepChangeYMps;
      xSumM += xM;
      stepCount += 1;
    }

    // The latest step ended past distanceM: interpolate back to it.
    const overshootS = (xM - distanceM) / velocityXMps;
    const rowVelocityXMps = velocityXMps - (halfStepChangeXMps * overshootS) / HALF_STEP_S;
    const rowVelocityYMps = velocityYMps - (halfStepChangeYMps * overshootS) / HALF_STEP_S;
    const velocityMps = Math.hypot(rowVelocityXMps, rowVelocityYMps);
    const rowAirspeedMps = Math.hypot(rowVelocityXMps - windXMps, rowVelocityYMps - windYMps);
    const timeOfFlightS = stepCount * STEP_S - overshootS;
    const lagTimeS = timeOfFlightS - distanceM / muzzleVelocityMps;
    // ∫ t dx = t x − ∫ x dt, with the trapezoidal rule for the second term.
    const timeIntegralMetreSeconds = (stepCount * distanceM - xSumM + xM / 2) * STEP_S;

    const pathMm = (yM - velocityYMps * overshootS) * MM_PER_M;
    const windDriftMm = calculateWindDriftMm(crosswindMps, lagTimeS);
    const spinDriftMm =
      driftFactorMm === 0 ? 0 : calculateSpinDriftMm(driftFactorMm, timeOfFlightS);
    const netSpinDriftMm = spinDriftMm - absorbedDriftMil * distanceM;
    const crosswindJumpMm = jumpMil * distanceM;
    const coriolisHorizontalMm = horizontalMilPerS * timeIntegralMetreSeconds;
    const coriolisVerticalMm = verticalMilPerS * timeIntegralMetreSeconds;
    const zeroLateralMm = zeroLateralMil * distanceM;
    const offsetHorizontalMm = horizontalMil * distanceM;
    const offsetVerticalMm = verticalMil * distanceM;
    rows.push({
      distanceM,
      pathMm,
      windDriftMm,
      spinDriftMm,
      netSpinDriftMm,
      crosswindJumpMm,
      coriolisHorizontalMm,
      coriolisVerticalMm,
      zeroLateralMm,
      offsetHorizontalMm,
      offsetVerticalMm,
      totalPathMm: pathMm + crosswindJumpMm + coriolisVerticalMm + offsetVerticalMm,
      totalDriftMm:
        windDriftMm + netSpinDriftMm + coriolisHorizontalMm + zeroLateralMm + offsetHorizontalMm,
      velocityMps,
      mach: rowAirspeedMps * machIndexPerMps * MACH_PITCH,
      energyJ: (massKg * velocityMps * velocityMps) / 2,
      timeOfFlightS,
    });
  }
  return rows;
};

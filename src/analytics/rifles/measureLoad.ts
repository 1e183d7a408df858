import { mean, sum } from "d3-array";

import { convertQuantity, type Quantity } from "../../units";
import type {
  ChargeResult,
  Impact,
  Load,
  LoadTest,
  SessionGroup,
  ShootingSession,
  VelocityString,
} from "../../validation";
import { listGroupImpacts, listVelocitiesMps } from "../load-development";
import { listCountedVelocitiesMps, listLoadStrings } from "../load-development/velocity-strings";
import { SIZE_ROUNDING_TOLERANCE_MM } from "../photo-measurement/sessionMeasurements";
import { calculateMeanRadius } from "../statistics/calculateMeanRadius";
import { estimateVarianceFromSize } from "../statistics/estimateVarianceFromSize";
import { measureGroup } from "../statistics/measureGroup";
import { poolVariance, splitAxes } from "../statistics/poolVariance";
import type { Sample, VarianceEstimate } from "../statistics/types";
import { findSourceCharge } from "./findSourceCharge";

export type LoadShotRecords = {
  sessions: ReadonlyMap<string, ShootingSession>;
  strings: ReadonlyMap<string, VelocityString>;
  tests: ReadonlyMap<string, LoadTest>;
  storedCharges: ReadonlyMap<string, ChargeResult>;
};

/** Each part is absent until a string, a group or the source charge has two shots. */
export type LoadMeasurement = {
  velocity?: {
    /** Of the newest string only: the mean moves with the temperature and the barrel's wear. */
    latestMeanMps: number;
    standardDeviationMps: number;
    shotCount: number;
  };
  precision?: {
    /** The standard deviation of the impacts on one axis. */
    dispersionMil: number;
    meanRadiusMil: number;
    shotCount: number;
    groupCount: number;
  };
};

type ShotSample = VarianceEstimate & { shotCount: number };

/** None for fewer than two shots. */
const createSamples = (axes: Sample): ShotSample[] => {
  const shotCount = axes[0].length;
  return shotCount < 2 ? [] : [{ ...poolVariance(axes), shotCount }];
};

/** Each sample counts about its own mean, so a difference between the means adds nothing. */
const poolStandardDeviation = (samples: readonly ShotSample[]): number =>
  Math.sqrt(
    sum(samples, (sample) => sample.variance * sample.degreesOfFreedom) /
      sum(samples, (sample) => sample.degreesOfFreedom),
  );

/** In MIL. */
const sampleImpacts = (impacts: readonly Impact[], distance: Quantity): ShotSample[] => {
  const distanceM = convertQuantity(distance, "m");
  return createSamples(
    splitAxes(impacts).map((axis) => axis.map((valueMm) => valueMm / distanceM)),
  );
};

const hasGroupSize = (impacts: readonly Impact[], sizeMm: number): boolean =>
  Math.abs(sizeMm - (measureGroup(impacts).groupSizeMm ?? Infinity)) <= SIZE_ROUNDING_TOLERANCE_MM;

/** In MIL. The holes of a photo count unless the user has changed the size or the shot count. */
const sampleSessionGroup = ({
  size,
  distance,
  shotCount,
  photoMeasurement,
}: SessionGroup): ShotSample[] => {
  const impacts = photoMeasurement?.impacts;
  const sizeMm = convertQuantity(size, "mm");
  if (impacts?.length === shotCount && hasGroupSize(impacts, sizeMm)) {
    return sampleImpacts(impacts, distance);
  }

  const sizeMil = sizeMm / convertQuantity(distance, "m");
  return [{ ...estimateVarianceFromSize(sizeMil, shotCount), shotCount }];
};

/** `seriesMps` is ordered from newest to oldest. */
const measureVelocity = (seriesMps: number[][]): LoadMeasurement["velocity"] => {
  const samples = seriesMps.flatMap((velocitiesMps) => createSamples([velocitiesMps]));
  const latestMeanMps = mean(seriesMps[0]);
  if (samples.length === 0 || latestMeanMps === undefined) return undefined;

  return {
    latestMeanMps,
    standardDeviationMps: poolStandardDeviation(samples),
    shotCount: sum(samples, ({ shotCount }) => shotCount),
  };
};

const measurePrecision = (samples: readonly ShotSample[]): LoadMeasurement["precision"] => {
  if (samples.length === 0) return undefined;

  const dispersionMil = poolStandardDeviation(samples);
  const degreesOfFreedom = sum(samples, (sample) => sample.degreesOfFreedom);
  return {
    dispersionMil,
    meanRadiusMil: calculateMeanRadius(dispersionMil, degreesOfFreedom),
    shotCount: sum(samples, ({ shotCount }) => shotCount),
    groupCount: samples.length,
  };
};

/**
 * The velocity and precision of `load`, from its velocity strings, the groups of its sessions and
 * the charge from which it was created. The other charges of a test are other cartridges.
 */
export const measureLoad = (
  load: Load,
  { sessions, strings, tests, storedCharges }: LoadShotRecords,
): LoadMeasurement => {
  const source = findSourceCharge(load, { tests, storedCharges });
  const sessionGroups = [...sessions.values()]
    .filter(({ loadId }) => loadId === load.id)
    .flatMap(({ groups }) => groups);

  return {
    velocity: measureVelocity([
      ...listLoadStrings(strings.values(), load.id).map(listCountedVelocitiesMps),
      listVelocitiesMps(source?.charge.shots ?? []),
    ]),
    precision: measurePrecision([
      ...sessionGroups.flatMap(sampleSessionGroup),
      ...(source ? sampleImpacts(listGroupImpacts(source.charge.shots), source.test.distance) : []),
    ]),
  };
};

import { sum } from "d3-array";

import type { AngularOffset, Atmosphere, TrajectoryInput } from "../../ballistics";
import { convertQuantity } from "../../units";
import type { AirConditions, SolverInput } from "../solver";
import { createBulletSpin } from "./bulletSpin";
import { type BcBand, listActiveBcBands, type Load } from "./load";
import { listActiveOffsets, type NamedOffset } from "./namedOffset";
import type { CompleteRifle } from "./rifle";
import type { Zero, ZeroSetting } from "./zero";

/** A load with its rifle and its last zero. */
export type Profile = { rifle: CompleteRifle; load: Load; zero: Zero };

/** The part of a profile that decides the trajectory, which an unsaved form also has. */
type ProfileValues = {
  rifle: CompleteRifle;
  load: Omit<Load, "id" | "rifleId">;
  zero: ZeroSetting;
};

export const createAtmosphere = ({
  temperature,
  pressure,
  humidity,
}: AirConditions): Atmosphere => ({
  temperatureC: convertQuantity(temperature, "°C"),
  stationPressureHpa: convertQuantity(pressure, "hPa"),
  humidityPercent: convertQuantity(humidity, "%"),
});

export const getBandThresholdMps = ({ threshold }: Pick<BcBand, "threshold">): number =>
  threshold ? convertQuantity(threshold, "m/s") : 0;

const sumOffsets = (offsets: readonly NamedOffset[]): AngularOffset => ({
  verticalMil: sum(offsets, ({ vertical }) => convertQuantity(vertical, "MIL")),
  horizontalMil: sum(offsets, ({ horizontal }) => convertQuantity(horizontal, "MIL")),
});

/** A level shot without wind in the air of the zero. */
export const createZeroTrajectoryInput = ({
  rifle,
  load,
  zero,
}: ProfileValues): TrajectoryInput => {
  const zeroAtmosphere = createAtmosphere(zero);
  const bands = listActiveBcBands(load).map((band) => ({
    minimumVelocityMps: getBandThresholdMps(band),
    ballisticCoefficient: Number(band.bc),
  }));

  return {
    dragModel: load.dragModel,
    ballisticCoefficient: bands[0].ballisticCoefficient,
    ballisticCoefficientBands: bands.length > 1 ? bands : undefined,
    muzzleVelocityMps: convertQuantity(load.muzzleVelocity, "m/s"),
    powder: load.powderSensitivity &&
      load.powderTemperature && {
        referenceTemperatureC: convertQuantity(load.powderTemperature, "°C"),
        sensitivityMpsPerC: convertQuantity(load.powderSensitivity, "m/s/°C"),
      },
    spin: createBulletSpin(rifle, load),
    massGrains: convertQuantity(load.weight, "gr"),
    sightHeightMm: convertQuantity(rifle.sightHeight, "mm"),
    zeroDistanceM: convertQuantity(zero.distance, "m"),
    zeroHeightMm: convertQuantity(zero.height, "mm"),
    zeroLateralMm: zero.lateralOffset && convertQuantity(zero.lateralOffset, "mm"),
    impactOffset: sumOffsets(listActiveOffsets(load)),
    zeroAtmosphere,
    atmosphere: zeroAtmosphere,
    shotAngleDeg: 0,
    windSpeedMps: 0,
    windDirectionDeg: 0,
  };
};

export const createTrajectoryInput = (
  profile: ProfileValues,
  input: SolverInput,
): TrajectoryInput => ({
  ...createZeroTrajectoryInput(profile),
  atmosphere: createAtmosphere(input),
  shotAngleDeg: convertQuantity(input.shotAngle, "°"),
  windSpeedMps: convertQuantity(input.windSpeed, "m/s"),
  windDirectionDeg: convertQuantity(input.windDirection, "°"),
});

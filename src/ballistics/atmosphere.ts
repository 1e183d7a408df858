import { convertValue, STANDARD_GRAVITY_MPS2 } from "../units";
import type { Atmosphere } from "./types";

const DRY_AIR_GAS_CONSTANT = 287.05287;
const WATER_VAPOUR_GAS_CONSTANT = 461.495;
const HEAT_CAPACITY_RATIO = 1.4;
const PA_PER_HPA = 100;

// ICAO standard atmosphere, troposphere.
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const LAPSE_RATE_K_PER_M = 0.0065;
const PRESSURE_EXPONENT = STANDARD_GRAVITY_MPS2 / (DRY_AIR_GAS_CONSTANT * LAPSE_RATE_K_PER_M);

/** Buck equation, over liquid water. */
const calculateSaturationPressureHpa = (temperatureC: number): number =>
  6.1121 * Math.exp((18.678 - temperatureC / 234.5) * (temperatureC / (257.14 + temperatureC)));

export const calculateAirDensityKgPerM3 = (atmosphere: Atmosphere): number => {
  const { temperatureC, stationPressureHpa, humidityPercent } = atmosphere;
  const vapourPressureHpa = (humidityPercent / 100) * calculateSaturationPressureHpa(temperatureC);
  const dryPressureHpa = stationPressureHpa - vapourPressureHpa;

  return (
    (PA_PER_HPA / convertValue(temperatureC, "°C", "K")) *
    (dryPressureHpa / DRY_AIR_GAS_CONSTANT + vapourPressureHpa / WATER_VAPOUR_GAS_CONSTANT)
  );
};

/** Reduces a sea-level pressure, by default the standard one, to the pressure at `altitudeM`. */
export const calculateStationPressureHpa = (
  altitudeM: number,
  seaLevelPressureHpa: number = SEA_LEVEL_PRESSURE_HPA,
): number =>
  seaLevelPressureHpa *
  (1 - (LAPSE_RATE_K_PER_M * altitudeM) / SEA_LEVEL_TEMPERATURE_K) ** PRESSURE_EXPONENT;

const SEA_LEVEL_DENSITY_KG_PER_M3 =
  (SEA_LEVEL_PRESSURE_HPA * PA_PER_HPA) / (DRY_AIR_GAS_CONSTANT * SEA_LEVEL_TEMPERATURE_K);

/** The altitude at which the standard atmosphere has the density of `atmosphere`. */
export const calculateDensityAltitudeM = (atmosphere: Atmosphere): number => {
  const densityRatio = calculateAirDensityKgPerM3(atmosphere) / SEA_LEVEL_DENSITY_KG_PER_M3;
  const temperatureRatio = densityRatio ** (1 / (PRESSURE_EXPONENT - 1));
  return (SEA_LEVEL_TEMPERATURE_K * (1 - temperatureRatio)) / LAPSE_RATE_K_PER_M;
};

/** The density of `atmosphere` without its humidity, over the standard sea-level density. */
export const calculateDryDensityRatio = (atmosphere: Atmosphere): number =>
  calculateAirDensityKgPerM3({ ...atmosphere, humidityPercent: 0 }) / SEA_LEVEL_DENSITY_KG_PER_M3;

type AirProperties = { densityKgPerM3: number; speedOfSoundMps: number };

/** Returns the density and the dry-air speed of sound as a function of height above the muzzle. */
export const createAirProfile = (atmosphere: Atmosphere): ((heightM: number) => AirProperties) => {
  const muzzleTemperatureK = convertValue(atmosphere.temperatureC, "°C", "K");
  const muzzleDensityKgPerM3 = calculateAirDensityKgPerM3(atmosphere);

  return (heightM) => {
    const temperatureK = muzzleTemperatureK - LAPSE_RATE_K_PER_M * heightM;
    return {
      densityKgPerM3:
        muzzleDensityKgPerM3 * (temperatureK / muzzleTemperatureK) ** (PRESSURE_EXPONENT - 1),
      speedOfSoundMps: Math.sqrt(HEAT_CAPACITY_RATIO * DRY_AIR_GAS_CONSTANT * temperatureK),
    };
  };
};

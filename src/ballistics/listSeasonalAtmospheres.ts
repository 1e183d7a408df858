import type { Atmosphere } from "./types";

const TEMPERATURE_CHANGE_C = 20;
/** A deep low, or about 500 m of altitude. */
const PRESSURE_CHANGE_HPA = 60;

/** The thinnest and the densest air to expect in a season around `atmosphere`. */
export const listSeasonalAtmospheres = (atmosphere: Atmosphere): Atmosphere[] =>
  [1, -1].map((sign) => ({
    ...atmosphere,
    temperatureC: atmosphere.temperatureC + sign * TEMPERATURE_CHANGE_C,
    stationPressureHpa: atmosphere.stationPressureHpa - sign * PRESSURE_CHANGE_HPA,
  }));

import {
  ALTITUDE_RULE,
  DIRECTION_RULE,
  HUMIDITY_RULE,
  PRESSURE_RULE,
  SHOT_ANGLE_RULE,
  TEMPERATURE_RULE,
  WIND_SPEED_RULE,
} from "../../validation";

/** The conditions of a session, in the order of its editor and its detail screen. */
export const CONDITION_FIELDS = [
  { name: "windSpeed", labelKey: "solver.wind.speed", rule: WIND_SPEED_RULE },
  { name: "windDirection", labelKey: "solver.wind.direction", rule: DIRECTION_RULE },
  { name: "temperature", labelKey: "solver.air.temperature", rule: TEMPERATURE_RULE },
  { name: "humidity", labelKey: "solver.air.humidity", rule: HUMIDITY_RULE },
  { name: "altitude", labelKey: "solver.air.altitude", rule: ALTITUDE_RULE },
  { name: "shotAngle", labelKey: "solver.air.shotAngle", rule: SHOT_ANGLE_RULE },
  { name: "pressure", labelKey: "solver.air.pressure", rule: PRESSURE_RULE },
] as const;

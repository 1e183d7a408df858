import { MAXIMUM_DISTANCE_M } from "../../ballistics";
import type { DistanceUnit } from "../../units";
import type { QuantityRule } from "../fields";

export const DISTANCE_RULE: QuantityRule<DistanceUnit> = {
  subjectKey: "solver.subjects.distance",
  minimum: 1,
  maximum: MAXIMUM_DISTANCE_M,
  limitUnit: "m",
  units: ["m", "yd"],
};

export const WIND_SPEED_RULE: QuantityRule<"m/s" | "mph" | "km/h"> = {
  subjectKey: "solver.subjects.windSpeed",
  minimum: 0,
  maximum: 40,
  limitUnit: "m/s",
  units: ["m/s", "mph", "km/h"],
};

export const DIRECTION_RULE: QuantityRule<"°"> = {
  subjectKey: "solver.subjects.direction",
  minimum: 0,
  maximum: 360,
  limitUnit: "°",
  units: ["°"],
};

export const TEMPERATURE_RULE: QuantityRule<"°C" | "°F"> = {
  subjectKey: "solver.subjects.temperature",
  minimum: -50,
  maximum: 60,
  limitUnit: "°C",
  units: ["°C", "°F"],
};

export const PRESSURE_RULE: QuantityRule<"hPa" | "inHg"> = {
  subjectKey: "solver.subjects.pressure",
  minimum: 400,
  maximum: 1100,
  limitUnit: "hPa",
  units: ["hPa", "inHg"],
};

export const HUMIDITY_RULE: QuantityRule<"%"> = {
  subjectKey: "solver.subjects.humidity",
  minimum: 0,
  maximum: 100,
  limitUnit: "%",
  units: ["%"],
};

export const ALTITUDE_RULE: QuantityRule<"m" | "ft"> = {
  subjectKey: "solver.subjects.altitude",
  minimum: -500,
  maximum: 6000,
  limitUnit: "m",
  units: ["m", "ft"],
};

export const SHOT_ANGLE_RULE: QuantityRule<"°"> = {
  subjectKey: "solver.subjects.shotAngle",
  minimum: -90,
  maximum: 90,
  limitUnit: "°",
  units: ["°"],
};

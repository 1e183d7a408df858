import { MAXIMUM_DISTANCE_M } from "../../ballistics";
import type { AngularUnit } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { QuantityRule } from "../fields";

export const DISTANCE_RULE: QuantityRule<DistanceUnit> = {
  subjectKey: "solver.subjects.distance",
  minimum: 1,
  maximum: MAXIMUM_DISTANCE_M,
  limitUnit: "m",
  units: ["m", "yd"],
  kind: "distance",
};

export const WIND_SPEED_RULE: QuantityRule<"m/s" | "mph" | "km/h"> = {
  subjectKey: "solver.subjects.windSpeed",
  minimum: 0,
  maximum: 40,
  limitUnit: "m/s",
  units: ["m/s", "mph", "km/h"],
  kind: "wind",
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
  kind: "temperature",
};

export const PRESSURE_RULE: QuantityRule<"hPa" | "inHg"> = {
  subjectKey: "solver.subjects.pressure",
  minimum: 400,
  maximum: 1100,
  limitUnit: "hPa",
  units: ["hPa", "inHg"],
  kind: "pressure",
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
  kind: "altitude",
};

export const SHOT_ANGLE_RULE: QuantityRule<"°"> = {
  subjectKey: "solver.subjects.shotAngle",
  minimum: -90,
  maximum: 90,
  limitUnit: "°",
  units: ["°"],
};

export const OBSERVED_ELEVATION_RULE: QuantityRule<AngularUnit> = {
  subjectKey: "solver.subjects.elevation",
  minimum: -50,
  maximum: 150,
  limitUnit: "MIL",
  units: ["MIL", "MOA"],
};

export const VITAL_ZONE_RULE: QuantityRule<"cm" | "in" | "mm"> = {
  subjectKey: "rifles.subjects.diameter",
  minimum: 0.5,
  maximum: 60,
  limitUnit: "cm",
  units: ["cm", "in", "mm"],
  kind: "offset",
};

export const MINIMUM_ENERGY_RULE: QuantityRule<"J" | "ft·lbf"> = {
  subjectKey: "solver.subjects.energy",
  minimum: 1,
  maximum: 20_000,
  limitUnit: "J",
  units: ["J", "ft·lbf"],
  kind: "energy",
};

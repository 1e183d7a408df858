import type { Unit } from "./unitTable";

/** The units that Settings offers for each kind of quantity. */
export const UNIT_OPTIONS = {
  distance: ["m", "yd"],
  length: ["mm", "in"],
  velocity: ["m/s", "fps"],
  wind: ["m/s", "mph", "km/h"],
  energy: ["J", "ft·lbf"],
  temperature: ["°C", "°F"],
  pressure: ["hPa", "inHg"],
  altitude: ["m", "ft"],
} as const satisfies Record<string, Unit[]>;

export type UnitKind = keyof typeof UNIT_OPTIONS;
const UNIT_KINDS = Object.keys(UNIT_OPTIONS) as UnitKind[];

type UnitChoices = { [Kind in UnitKind]: (typeof UNIT_OPTIONS)[Kind][number] };

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const UNIT_PRESETS: Record<UnitSystem, UnitChoices> = {
  metric: {
    distance: "m",
    length: "mm",
    velocity: "m/s",
    wind: "m/s",
    energy: "J",
    temperature: "°C",
    pressure: "hPa",
    altitude: "m",
  },
  imperial: {
    distance: "yd",
    length: "in",
    velocity: "fps",
    wind: "mph",
    energy: "ft·lbf",
    temperature: "°F",
    pressure: "inHg",
    altitude: "ft",
  },
};

/** A preset, and the kinds for which the user chose another unit. */
export type UnitSettings = {
  unitSystem: UnitSystem;
  unitOverrides?: Partial<UnitChoices>;
  carcassWeightUnit?: "kg" | "lb";
};

/** The units of new fields and of calculated figures. Typed figures keep their own unit. */
export type DisplayUnits = UnitChoices & {
  /** A length of the size of a drop or a drift. */
  offset: "cm" | "in";
  powderSensitivity: "m/s/°C" | "fps/°F" | "fps/°C";
  carcassWeight: "kg" | "lb";
};
export type DistanceUnit = DisplayUnits["distance"];
export type LengthUnit = DisplayUnits["length"];
export type VelocityUnit = DisplayUnits["velocity"];

export const getDisplayUnits = ({
  unitSystem,
  unitOverrides,
  carcassWeightUnit,
}: UnitSettings): DisplayUnits => {
  const choices = { ...UNIT_PRESETS[unitSystem], ...unitOverrides };
  return {
    ...choices,
    offset: choices.length === "mm" ? "cm" : "in",
    powderSensitivity: choices.velocity === "fps" ? `fps/${choices.temperature}` : "m/s/°C",
    // British stalkers use yards and fps, but weigh in kilograms.
    carcassWeight: carcassWeightUnit ?? (choices.temperature === "°F" ? "lb" : "kg"),
  };
};

/** The preset that has exactly `units`. */
export const findUnitSystem = (units: DisplayUnits): UnitSystem | undefined =>
  UNIT_SYSTEMS.find((system) =>
    UNIT_KINDS.every((kind) => UNIT_PRESETS[system][kind] === units[kind]),
  );

/** Each distinct unit once: "m · mm · m/s · J · °C · hPa". */
export const summariseUnits = (units: DisplayUnits): string =>
  [...new Set(UNIT_KINDS.map((kind) => units[kind]))].join(" · ");

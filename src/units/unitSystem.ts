import type { Unit } from "./unitTable";

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The units of calculated figures. Typed figures keep the unit that they were typed in. */
export const DISPLAY_UNITS = {
  metric: { distance: "m", offset: "cm", groupSize: "mm", velocity: "m/s", energy: "J" },
  imperial: { distance: "yd", offset: "in", groupSize: "in", velocity: "fps", energy: "ft·lbf" },
} as const satisfies Record<UnitSystem, Record<string, Unit>>;

export type DisplayUnits = (typeof DISPLAY_UNITS)[UnitSystem];
export type DistanceUnit = DisplayUnits["distance"];

import { z } from "zod";

import type { Quantity, Unit } from "../../units";
import { type DisplayUnits, getDisplayUnits, type UnitSettings } from "../../units/unitSystem";
import {
  changeQuantityUnit,
  createDraftQuantitySchema,
  createFieldQuantity,
  getDefaultUnit,
  type QuantityRule,
  unitSettingsSchema,
} from "../fields";
import {
  ALTITUDE_RULE,
  DIRECTION_RULE,
  DISTANCE_RULE,
  HUMIDITY_RULE,
  PRESSURE_RULE,
  SHOT_ANGLE_RULE,
  TEMPERATURE_RULE,
  WIND_SPEED_RULE,
} from "./rules";

/** The solver's fields as the user left them, valid or not. */
export const solverDraftSchema = z.object({
  // The unit settings at the time of the last edit.
  ...unitSettingsSchema.shape,
  distance: createDraftQuantitySchema(DISTANCE_RULE),
  windSpeed: createDraftQuantitySchema(WIND_SPEED_RULE),
  windDirection: createDraftQuantitySchema(DIRECTION_RULE),
  /** How far the low and the high wind of a stage card are from `windSpeed`. */
  windMarginMps: z.number().nonnegative().optional(),
  temperature: createDraftQuantitySchema(TEMPERATURE_RULE),
  /** While blank, the pressure is estimated from the altitude. */
  pressure: createDraftQuantitySchema(PRESSURE_RULE),
  humidity: createDraftQuantitySchema(HUMIDITY_RULE),
  altitude: createDraftQuantitySchema(ALTITUDE_RULE),
  shotAngle: createDraftQuantitySchema(SHOT_ANGLE_RULE),
  /** The altitude at which `pressure` was typed. Set when the altitude is next edited. */
  pressureAltitudeM: z.number().optional(),
  /** The last converted or measured pressure, which must not be converted from sea level. */
  knownStationPressure: createDraftQuantitySchema(PRESSURE_RULE).optional(),
  // The last edit of any field, of the air and of the wind. Schema version 1 has none.
  editedAt: z.iso.datetime().optional(),
  airEditedAt: z.iso.datetime().optional(),
  windEditedAt: z.iso.datetime().optional(),
});

export type SolverDraft = z.infer<typeof solverDraftSchema>;

/** The fields of each condition that has an age. */
export const CONDITION_FIELDS = {
  air: ["temperature", "pressure", "humidity", "altitude"],
  wind: ["windSpeed", "windDirection"],
} as const;

export type ConditionName = keyof typeof CONDITION_FIELDS;

export const LEVEL_SHOT_ANGLE: SolverDraft["shotAngle"] = { text: "0", unit: "°" };

/** The air of a fresh install. */
export const createInitialAirFields = (
  units: DisplayUnits,
): Pick<SolverDraft, "temperature" | "pressure" | "humidity" | "altitude"> => ({
  temperature: changeQuantityUnit({ text: "15", unit: "°C" }, TEMPERATURE_RULE, units.temperature),
  pressure: createFieldQuantity(PRESSURE_RULE, units),
  humidity: { text: "50", unit: "%" },
  altitude: createFieldQuantity(ALTITUDE_RULE, units, "0"),
});

export const createSolverDraft = ({ unitSystem, unitOverrides }: UnitSettings): SolverDraft => {
  const units = getDisplayUnits({ unitSystem, unitOverrides });
  const editedAt = new Date().toISOString();
  return {
    unitSystem,
    unitOverrides,
    distance: createFieldQuantity(DISTANCE_RULE, units, "100"),
    windSpeed: createFieldQuantity(WIND_SPEED_RULE, units, "0"),
    windDirection: { text: "90", unit: "°" },
    ...createInitialAirFields(units),
    shotAngle: LEVEL_SHOT_ANGLE,
    editedAt,
    airEditedAt: editedAt,
    windEditedAt: editedAt,
  };
};

/** Converts the fields whose unit setting has changed. The stored draft follows with the next edit. */
export const convertSolverDraft = (
  draft: SolverDraft,
  { unitSystem, unitOverrides }: UnitSettings,
): SolverDraft => {
  const previousUnits = getDisplayUnits(draft);
  const units = getDisplayUnits({ unitSystem, unitOverrides });

  const convertField = <U extends Unit>(
    quantity: Quantity<U>,
    rule: QuantityRule<U>,
  ): Quantity<U> => {
    const unit = getDefaultUnit(rule, units);
    return unit === getDefaultUnit(rule, previousUnits)
      ? quantity
      : changeQuantityUnit(quantity, rule, unit);
  };

  return {
    ...draft,
    unitSystem,
    unitOverrides,
    distance: convertField(draft.distance, DISTANCE_RULE),
    windSpeed: convertField(draft.windSpeed, WIND_SPEED_RULE),
    temperature: convertField(draft.temperature, TEMPERATURE_RULE),
    pressure: convertField(draft.pressure, PRESSURE_RULE),
    altitude: convertField(draft.altitude, ALTITUDE_RULE),
  };
};

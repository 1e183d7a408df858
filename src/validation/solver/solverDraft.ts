import { z } from "zod";

import { type Quantity, type Unit, UNIT_SYSTEMS, type UnitSystem } from "../../units";
import {
  changeQuantityUnit,
  createDraftQuantitySchema,
  createFieldQuantity,
  getDefaultUnit,
  type QuantityRule,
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
  /** The unit setting at the time of the last edit. */
  unitSystem: z.enum(UNIT_SYSTEMS),
  distance: createDraftQuantitySchema(DISTANCE_RULE),
  windSpeed: createDraftQuantitySchema(WIND_SPEED_RULE),
  windDirection: createDraftQuantitySchema(DIRECTION_RULE),
  temperature: createDraftQuantitySchema(TEMPERATURE_RULE),
  /** While blank, the pressure is estimated from the altitude. */
  pressure: createDraftQuantitySchema(PRESSURE_RULE),
  humidity: createDraftQuantitySchema(HUMIDITY_RULE),
  altitude: createDraftQuantitySchema(ALTITUDE_RULE),
  shotAngle: createDraftQuantitySchema(SHOT_ANGLE_RULE),
});

export type SolverDraft = z.infer<typeof solverDraftSchema>;

export const createSolverDraft = (unitSystem: UnitSystem): SolverDraft => ({
  unitSystem,
  distance: createFieldQuantity(DISTANCE_RULE, unitSystem, "100"),
  windSpeed: createFieldQuantity(WIND_SPEED_RULE, unitSystem, "0"),
  windDirection: { text: "90", unit: "°" },
  temperature: unitSystem === "metric" ? { text: "15", unit: "°C" } : { text: "59", unit: "°F" },
  pressure: createFieldQuantity(PRESSURE_RULE, unitSystem),
  humidity: { text: "50", unit: "%" },
  altitude: createFieldQuantity(ALTITUDE_RULE, unitSystem, "0"),
  shotAngle: { text: "0", unit: "°" },
});

/** The draft as shown under `unitSystem`. The stored draft changes only with the next edit. */
export const convertSolverDraft = (draft: SolverDraft, unitSystem: UnitSystem): SolverDraft => {
  if (draft.unitSystem === unitSystem) return draft;

  const convertField = <U extends Unit>(
    quantity: Quantity<U>,
    rule: QuantityRule<U>,
  ): Quantity<U> => changeQuantityUnit(quantity, rule, getDefaultUnit(rule, unitSystem));

  return {
    ...draft,
    unitSystem,
    distance: convertField(draft.distance, DISTANCE_RULE),
    windSpeed: convertField(draft.windSpeed, WIND_SPEED_RULE),
    temperature: convertField(draft.temperature, TEMPERATURE_RULE),
    pressure: convertField(draft.pressure, PRESSURE_RULE),
    altitude: convertField(draft.altitude, ALTITUDE_RULE),
  };
};

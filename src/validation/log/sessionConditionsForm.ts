import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import { createFieldQuantity, createOptionalQuantityField } from "../fields";
import {
  ALTITUDE_RULE,
  DIRECTION_RULE,
  HUMIDITY_RULE,
  PRESSURE_RULE,
  SHOT_ANGLE_RULE,
  TEMPERATURE_RULE,
  WIND_SPEED_RULE,
} from "../solver";
import type { SessionConditions } from "./shootingSession";
import { windDirectionField } from "./windDirectionField";

/** In the order of the editor, the detail screen and the CSV export. */
export const SESSION_CONDITION_FIELDS = [
  { name: "windSpeed", labelKey: "solver.wind.speed", rule: WIND_SPEED_RULE },
  { name: "windDirection", labelKey: "solver.wind.direction", rule: DIRECTION_RULE },
  { name: "temperature", labelKey: "solver.air.temperature", rule: TEMPERATURE_RULE },
  { name: "humidity", labelKey: "solver.air.humidity", rule: HUMIDITY_RULE },
  { name: "altitude", labelKey: "solver.air.altitude", rule: ALTITUDE_RULE },
  { name: "shotAngle", labelKey: "solver.air.shotAngle", rule: SHOT_ANGLE_RULE },
  { name: "pressure", labelKey: "solver.air.pressure", rule: PRESSURE_RULE },
] as const;

export const sessionConditionsFormSchema = z.object({
  windSpeed: createOptionalQuantityField(WIND_SPEED_RULE),
  windDirection: windDirectionField,
  temperature: createOptionalQuantityField(TEMPERATURE_RULE),
  humidity: createOptionalQuantityField(HUMIDITY_RULE),
  pressure: createOptionalQuantityField(PRESSURE_RULE),
  altitude: createOptionalQuantityField(ALTITUDE_RULE),
  shotAngle: createOptionalQuantityField(SHOT_ANGLE_RULE),
});

export const createSessionConditionsForm = (
  conditions: SessionConditions | undefined,
  units: DisplayUnits,
): z.input<typeof sessionConditionsFormSchema> => ({
  windSpeed: conditions?.windSpeed ?? createFieldQuantity(WIND_SPEED_RULE, units),
  windDirection: conditions?.windDirection ?? createFieldQuantity(DIRECTION_RULE, units),
  temperature: conditions?.temperature ?? createFieldQuantity(TEMPERATURE_RULE, units),
  humidity: conditions?.humidity ?? createFieldQuantity(HUMIDITY_RULE, units),
  pressure: conditions?.pressure ?? createFieldQuantity(PRESSURE_RULE, units),
  altitude: conditions?.altitude ?? createFieldQuantity(ALTITUDE_RULE, units),
  shotAngle: conditions?.shotAngle ?? createFieldQuantity(SHOT_ANGLE_RULE, units),
});

import { z } from "zod";

import type { UnitSystem } from "../../units";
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

export const sessionConditionsFormSchema = z.object({
  windSpeed: createOptionalQuantityField(WIND_SPEED_RULE),
  windDirection: createOptionalQuantityField(DIRECTION_RULE),
  temperature: createOptionalQuantityField(TEMPERATURE_RULE),
  humidity: createOptionalQuantityField(HUMIDITY_RULE),
  pressure: createOptionalQuantityField(PRESSURE_RULE),
  altitude: createOptionalQuantityField(ALTITUDE_RULE),
  shotAngle: createOptionalQuantityField(SHOT_ANGLE_RULE),
});

export const createSessionConditionsForm = (
  conditions: SessionConditions | undefined,
  unitSystem: UnitSystem,
): z.input<typeof sessionConditionsFormSchema> => ({
  windSpeed: conditions?.windSpeed ?? createFieldQuantity(WIND_SPEED_RULE, unitSystem),
  windDirection: conditions?.windDirection ?? createFieldQuantity(DIRECTION_RULE, unitSystem),
  temperature: conditions?.temperature ?? createFieldQuantity(TEMPERATURE_RULE, unitSystem),
  humidity: conditions?.humidity ?? createFieldQuantity(HUMIDITY_RULE, unitSystem),
  pressure: conditions?.pressure ?? createFieldQuantity(PRESSURE_RULE, unitSystem),
  altitude: conditions?.altitude ?? createFieldQuantity(ALTITUDE_RULE, unitSystem),
  shotAngle: conditions?.shotAngle ?? createFieldQuantity(SHOT_ANGLE_RULE, unitSystem),
});

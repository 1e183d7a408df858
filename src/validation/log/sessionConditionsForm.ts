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

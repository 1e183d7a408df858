import { z } from "zod";

import { createQuantitySchema } from "../fields";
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

export const airConditionsSchema = z.object({
  temperature: createQuantitySchema(TEMPERATURE_RULE),
  /** Station pressure. Altitude is never applied on top of it. */
  pressure: createQuantitySchema(PRESSURE_RULE),
  humidity: createQuantitySchema(HUMIDITY_RULE),
});

export type AirConditions = z.infer<typeof airConditionsSchema>;

export const solverInputSchema = airConditionsSchema.extend({
  distance: createQuantitySchema(DISTANCE_RULE),
  windSpeed: createQuantitySchema(WIND_SPEED_RULE),
  windDirection: createQuantitySchema(DIRECTION_RULE),
  altitude: createQuantitySchema(ALTITUDE_RULE).optional(),
  shotAngle: createQuantitySchema(SHOT_ANGLE_RULE),
});

export type SolverInput = z.infer<typeof solverInputSchema>;

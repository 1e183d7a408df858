import { z } from "zod";

import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import {
  createOptionalQuantityField,
  createQuantityField,
  isBlank,
  parseQuantityField,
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
import type { SolverDraft } from "./solverDraft";
import type { SolverInput } from "./solverInput";
import { findEstimatedPressure, findPressureConflict } from "./stationPressure";

type SolverInputErrors = Partial<Record<keyof SolverInput, string>>;

/** `input` is present exactly when `errors` is empty. */
export type ParsedSolverDraft = { input?: SolverInput; errors: SolverInputErrors };

const estimatedPressureFormSchema = z.object({
  distance: createQuantityField(DISTANCE_RULE),
  windSpeed: createQuantityField(WIND_SPEED_RULE),
  windDirection: createQuantityField(DIRECTION_RULE),
  temperature: createQuantityField(TEMPERATURE_RULE),
  pressure: createOptionalQuantityField(PRESSURE_RULE),
  humidity: createQuantityField(HUMIDITY_RULE),
  altitude: createQuantityField(ALTITUDE_RULE),
  shotAngle: createQuantityField(SHOT_ANGLE_RULE),
});

const typedPressureFormSchema = estimatedPressureFormSchema.extend({
  altitude: createOptionalQuantityField(ALTITUDE_RULE),
});

export const parseSolverDraft = (draft: SolverDraft): ParsedSolverDraft => {
  const formSchema = isBlank(draft.pressure.text)
    ? estimatedPressureFormSchema
    : typedPressureFormSchema;
  const { data, error } = formSchema.safeParse(draft);
  const errors: SolverInputErrors = Object.fromEntries(
    error?.issues.map((issue) => [issue.path[0], issue.message]) ?? [],
  );

  const conflict = findPressureConflict(draft);
  if (conflict) {
    const pressure = i18n.t(`solver.air.pressureConflicts.${conflict}`, {
      pressure: formatQuantity(draft.pressure),
      altitude: formatQuantity(draft.altitude),
    });
    return { errors: { ...errors, pressure } };
  }
  if (!data) return { errors };

  const pressure = data.pressure ?? findEstimatedPressure(draft);
  return { input: pressure && { ...data, pressure }, errors };
};

/** The value of a direction field, or `undefined` while it is invalid. */
export const parseDirectionDeg = (direction: SolverDraft["windDirection"]): number | undefined => {
  const { value } = parseQuantityField(direction, DIRECTION_RULE);
  return value && Number(value.text);
};

/** The value of the shot angle field, or `undefined` while it is invalid. */
export const parseShotAngleDeg = (shotAngle: SolverDraft["shotAngle"]): number | undefined => {
  const { value } = parseQuantityField(shotAngle, SHOT_ANGLE_RULE);
  return value && Number(value.text);
};

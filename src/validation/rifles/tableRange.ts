import { z } from "zod";

import { convertQuantity, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import {
  createIntegerSchema,
  getRoundedRangeInUnit,
  type NumberRule,
  parseIntegerField,
  parseQuantityField,
} from "../fields";
import { DISTANCE_RULE } from "../solver";
import type { ProjectileType } from "./load";

export const TABLE_STEP_RULES: Record<ProjectileType, NumberRule> = {
  bullet: { subjectKey: "solver.subjects.step", minimum: 10, maximum: 100 },
  pellet: { subjectKey: "solver.subjects.step", minimum: 1, maximum: 100 },
};

/** Both numbers are in the unit of the solver's distance. */
export type TableRange = { step: number; maximum: number };

const createTableRangeSchema = (stepRule: NumberRule): z.ZodType<TableRange, TableRange> =>
  z.object({ step: createIntegerSchema(stepRule), maximum: z.number().positive() });

export const tableRangesSchema = z.object({
  bullet: createTableRangeSchema(TABLE_STEP_RULES.bullet).default({ step: 100, maximum: 1000 }),
  pellet: createTableRangeSchema(TABLE_STEP_RULES.pellet).default({ step: 5, maximum: 100 }),
});

/** Extends `range` to the first step at or past the target, within the solver's distance limit. */
export const extendTableRange = (
  { step, maximum }: TableRange,
  target: Quantity<DistanceUnit>,
): TableRange => ({
  step,
  maximum: Math.min(
    Math.max(maximum, Math.ceil(Number(target.text) / step) * step),
    getRoundedRangeInUnit(DISTANCE_RULE, target.unit).maximum,
  ),
});

type ParsedTableRange = {
  tableRange?: TableRange;
  errors: Partial<Record<keyof TableRange, string>>;
};

export const parseTableRange = (
  texts: Record<keyof TableRange, string>,
  projectile: ProjectileType,
  unit: DistanceUnit,
): ParsedTableRange => {
  const step = parseIntegerField(texts.step, TABLE_STEP_RULES[projectile]);
  const maximum = parseQuantityField({ text: texts.maximum, unit }, DISTANCE_RULE);

  if (step.error !== undefined || maximum.error !== undefined) {
    return { errors: { step: step.error, maximum: maximum.error } };
  }
  return {
    tableRange: { step: step.value, maximum: convertQuantity(maximum.value, unit) },
    errors: {},
  };
};

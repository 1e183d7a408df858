import { z } from "zod";

import type { Quantity, Unit, UnitSystem } from "../../units";
import {
  createDraftQuantitySchema,
  createFieldQuantity,
  type FieldResult,
  isBlank,
  parseQuantityField,
  type QuantityRule,
} from "../fields";
import { MINIMUM_ENERGY_RULE, VITAL_ZONE_RULE } from "./rules";

/** The fields as the user left them, valid or not. */
export const huntingLimitsSchema = z.object({
  vitalZone: createDraftQuantitySchema(VITAL_ZONE_RULE),
  minimumEnergy: createDraftQuantitySchema(MINIMUM_ENERGY_RULE),
});

export type HuntingLimits = z.infer<typeof huntingLimitsSchema>;

/** Both fields start blank: no default is safe for every quarry. */
export const createHuntingLimits = (unitSystem: UnitSystem): HuntingLimits => ({
  vitalZone: createFieldQuantity(VITAL_ZONE_RULE, unitSystem),
  minimumEnergy: createFieldQuantity(MINIMUM_ENERGY_RULE, unitSystem),
});

type OptionalLimit = FieldResult<Quantity | undefined>;

const parseLimit = <U extends Unit>(quantity: Quantity<U>, rule: QuantityRule<U>): OptionalLimit =>
  isBlank(quantity.text) ? { value: undefined } : parseQuantityField(quantity, rule);

export const parseHuntingLimits = (
  limits: HuntingLimits,
): Record<keyof HuntingLimits, OptionalLimit> => ({
  vitalZone: parseLimit(limits.vitalZone, VITAL_ZONE_RULE),
  minimumEnergy: parseLimit(limits.minimumEnergy, MINIMUM_ENERGY_RULE),
});

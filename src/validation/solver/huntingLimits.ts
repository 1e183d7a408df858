import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import { createDraftQuantitySchema, createFieldQuantity } from "../fields";
import { parseOptionalQuantity } from "./parseOptionalQuantity";
import { MINIMUM_ENERGY_RULE, VITAL_ZONE_RULE } from "./rules";

/** The fields as the user left them, valid or not. */
export const huntingLimitsSchema = z.object({
  vitalZone: createDraftQuantitySchema(VITAL_ZONE_RULE),
  minimumEnergy: createDraftQuantitySchema(MINIMUM_ENERGY_RULE),
});

export type HuntingLimits = z.infer<typeof huntingLimitsSchema>;

/** Both fields start blank: no default is safe for every quarry. */
export const createHuntingLimits = (units: DisplayUnits): HuntingLimits => ({
  vitalZone: createFieldQuantity(VITAL_ZONE_RULE, units),
  minimumEnergy: createFieldQuantity(MINIMUM_ENERGY_RULE, units),
});

/** A value is absent while its field is blank or invalid. */
type ParsedHuntingLimits = {
  vitalRadiusMm?: number;
  minimumEnergyJ?: number;
  errors: Partial<Record<keyof HuntingLimits, string>>;
};

export const parseHuntingLimits = (limits: HuntingLimits): ParsedHuntingLimits => {
  const diameter = parseOptionalQuantity(limits.vitalZone, VITAL_ZONE_RULE, "mm");
  const energy = parseOptionalQuantity(limits.minimumEnergy, MINIMUM_ENERGY_RULE, "J");

  return {
    vitalRadiusMm: diameter.value === undefined ? undefined : diameter.value / 2,
    minimumEnergyJ: energy.value,
    errors: { vitalZone: diameter.error, minimumEnergy: energy.error },
  };
};

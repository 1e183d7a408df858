import { z } from "zod";

import {
  createIntegerSchema,
  createQuantitySchema,
  nameSchema,
  type NumberRule,
  type QuantityRule,
} from "../fields";
import { CHARGE_RULE } from "../load-development/rules";

/** The overall length of a cartridge, or its length from base to ogive. */
export const CARTRIDGE_LENGTH_RULE: QuantityRule<"mm" | "in"> = {
  subjectKey: "rifles.subjects.length",
  minimum: 10,
  maximum: 160,
  limitUnit: "mm",
  units: ["mm", "in"],
  kind: "length",
};

export const JUMP_RULE: QuantityRule<"mm" | "in"> = {
  ...CARTRIDGE_LENGTH_RULE,
  subjectKey: "rifles.subjects.jump",
  minimum: -2,
  maximum: 12,
};

export const FIRING_COUNT_RULE: NumberRule = {
  subjectKey: "rifles.subjects.firingCount",
  minimum: 0,
  maximum: 99,
};

/** The components and dimensions of a handload. The projectile itself is part of the load. */
export const recipeSchema = z
  .object({
    powder: nameSchema,
    powderLot: nameSchema,
    charge: createQuantitySchema(CHARGE_RULE),
    primer: nameSchema,
    primerLot: nameSchema,
    case: nameSchema,
    caseLot: nameSchema,
    /** The number of times that the case was fired before this loading. */
    firingCount: createIntegerSchema(FIRING_COUNT_RULE),
    /** The lot of the bullets or pellets, or of factory cartridges. */
    projectileLot: nameSchema,
    overallLength: createQuantitySchema(CARTRIDGE_LENGTH_RULE),
    baseToOgive: createQuantitySchema(CARTRIDGE_LENGTH_RULE),
    /** The bullet's travel to the lands. Negative if it is seated into them. */
    jump: createQuantitySchema(JUMP_RULE),
  })
  .partial();

export type Recipe = z.infer<typeof recipeSchema>;

/** Factory ammunition and pellets have no more than a lot and lengths. */
export const isHandload = (recipe: Recipe = {}): boolean =>
  [recipe.powder, recipe.charge, recipe.primer, recipe.case].some(Boolean);

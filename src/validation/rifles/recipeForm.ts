import { z } from "zod";

import type { LengthUnit } from "../../units/unitSystem";
import {
  createOptionalIntegerField,
  createOptionalQuantityField,
  optionalNameField,
} from "../fields";
import { CHARGE_RULE } from "../load-development/rules";
import { CARTRIDGE_LENGTH_RULE, FIRING_COUNT_RULE, JUMP_RULE, type Recipe } from "./recipe";

/** Blank fields give no recipe. */
export const recipeField = z
  .object({
    powder: optionalNameField,
    charge: createOptionalQuantityField(CHARGE_RULE),
    powderLot: optionalNameField,
    primer: optionalNameField,
    primerLot: optionalNameField,
    case: optionalNameField,
    firingCount: createOptionalIntegerField(FIRING_COUNT_RULE),
    caseLot: optionalNameField,
    overallLength: createOptionalQuantityField(CARTRIDGE_LENGTH_RULE),
    baseToOgive: createOptionalQuantityField(CARTRIDGE_LENGTH_RULE),
    jump: createOptionalQuantityField(JUMP_RULE),
    projectileLot: optionalNameField,
  })
  .transform((recipe): Recipe | undefined =>
    Object.values(recipe).some((value) => value !== undefined) ? recipe : undefined,
  );

export type RecipeForm = z.input<typeof recipeField>;

export const createRecipeForm = (recipe: Recipe, lengthUnit: LengthUnit): RecipeForm => {
  const blankLength = { text: "", unit: lengthUnit };

  return {
    powder: recipe.powder ?? "",
    charge: recipe.charge ?? { text: "", unit: "gr" },
    powderLot: recipe.powderLot ?? "",
    primer: recipe.primer ?? "",
    primerLot: recipe.primerLot ?? "",
    case: recipe.case ?? "",
    firingCount: recipe.firingCount?.toString() ?? "",
    caseLot: recipe.caseLot ?? "",
    overallLength: recipe.overallLength ?? blankLength,
    baseToOgive: recipe.baseToOgive ?? blankLength,
    jump: recipe.jump ?? blankLength,
    projectileLot: recipe.projectileLot ?? "",
  };
};

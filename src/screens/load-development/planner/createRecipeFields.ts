import type { DisplayUnits } from "../../../units/unitSystem";
import {
  BLANK_WEIGHT,
  createFieldQuantity,
  type PlanForm,
  type Recipe,
  SEATING_DEPTH_RULE,
} from "../../../validation";

export const RECIPE_FIELD_NAMES = [
  "powder",
  "startCharge",
  "fixedCharge",
  "startDepth",
  "depthStep",
] as const;

type RecipeFields = Pick<PlanForm, (typeof RECIPE_FIELD_NAMES)[number]>;

/** The fields with which a new test starts. Each is blank if `recipe` has no value for it. */
export const createRecipeFields = (
  recipe: Recipe | undefined,
  units: DisplayUnits,
): RecipeFields => {
  const { powder = "", charge = BLANK_WEIGHT, baseToOgive, overallLength } = recipe ?? {};
  const startDepth = baseToOgive ?? overallLength ?? createFieldQuantity(SEATING_DEPTH_RULE, units);
  return {
    powder,
    startCharge: charge,
    fixedCharge: charge,
    startDepth,
    depthStep: { text: "", unit: startDepth.unit },
  };
};

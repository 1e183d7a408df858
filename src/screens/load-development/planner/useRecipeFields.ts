import { useEffect, useRef } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { isSamePowder } from "../../../analytics";
import { useDisplayUnits, useRecord } from "../../../hooks";
import type { PlanForm, PlanValues } from "../../../validation";
import { createRecipeFields, RECIPE_FIELD_NAMES } from "./createRecipeFields";

/**
 * Keeps the fields that the user has not edited equal to the recipe of the selected load. The
 * recipe's charge is cleared for any other powder, with which it could be an overload.
 */
export const useRecipeFields = (
  { control, getValues, setValue }: UseFormReturn<PlanForm, unknown, PlanValues>,
  isEnabled: boolean,
): void => {
  const units = useDisplayUnits();
  const [loadId, powder] = useWatch({ control, name: ["loadId", "powder"] });
  const recipe = useRecord("loads", loadId)?.recipe;
  const appliedFields = useRef(createRecipeFields(recipe, units));

  useEffect(() => {
    if (!isEnabled) return;

    const hasOtherPowder = recipe?.powder !== undefined && !isSamePowder(recipe.powder, powder);
    const fields = createRecipeFields(
      hasOtherPowder ? { ...recipe, charge: undefined } : recipe,
      units,
    );
    for (const name of RECIPE_FIELD_NAMES) {
      const [current, applied, next] = [getValues(), appliedFields.current, fields].map((values) =>
        JSON.stringify(values[name]),
      );
      if (current === applied && current !== next) setValue(name, fields[name]);
    }
    appliedFields.current = fields;
  }, [isEnabled, recipe, powder, units, getValues, setValue]);
};

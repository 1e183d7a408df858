import { useEffect, useEffectEvent } from "react";

import { useDisplayUnits } from "../../../hooks";
import type { ProjectileChoice } from "../../../types/routes/projectiles";
import type { ProjectileType } from "../../../validation";
import { applyProjectileChoice } from "./applyProjectileChoice";
import type { LoadSectionProps } from "./loadSectionProps";

/** Fills `form` once for each `choice` that arrives as a route parameter. */
export const useProjectileChoice = (
  { getValues, reset }: LoadSectionProps["form"],
  choice: ProjectileChoice | undefined,
  selectProjectileType: (type: ProjectileType) => void,
): void => {
  const units = useDisplayUnits();

  const fillForm = useEffectEvent((newChoice: ProjectileChoice): void => {
    const values = applyProjectileChoice(getValues(), newChoice, units);
    // A change of type can change the default zero distance.
    selectProjectileType(values.projectile);
    reset({ ...values, zero: getValues("zero") }, { keepDefaultValues: true });
  });

  useEffect(() => {
    if (choice) fillForm(choice);
  }, [choice]);
};

import { useDisplayUnits, usePreference, useSolverToolsUpdate } from "../../../hooks";
import { createHitScenario, type HitScenario, type ProjectileType } from "../../../validation";

type HitScenarioAccess = {
  scenario: HitScenario;
  updateScenario: (changes: Partial<HitScenario>) => void;
};

/** Bullets and pellets each keep their own target and margins. */
export const useHitScenario = (projectile: ProjectileType): HitScenarioAccess => {
  const units = useDisplayUnits();
  const { hitScenarios } = usePreference("solverTools");
  const updatePreferences = useSolverToolsUpdate();
  const scenario = hitScenarios?.[projectile] ?? createHitScenario(projectile, units);

  return {
    scenario,
    updateScenario: (changes) =>
      updatePreferences({
        hitScenarios: { ...hitScenarios, [projectile]: { ...scenario, ...changes } },
      }),
  };
};

import type { Database } from "../../src/services/storage";
import type { HuntingLimits } from "../../src/validation";

const BULLET_LIMITS: HuntingLimits = {
  vitalZone: { text: "15", unit: "cm" },
  minimumEnergy: { text: "1350", unit: "J" },
};

export const addSampleHuntingLimits = (database: Database): void => {
  const { solverTools } = database.store.getState().preferences;
  database.updatePreferences({
    solverTools: { ...solverTools, huntingLimits: { bullet: BULLET_LIMITS } },
  });
};

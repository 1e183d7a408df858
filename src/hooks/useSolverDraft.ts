import memoizeOne from "memoize-one";

import type { UnitSettings } from "../units/unitSystem";
import {
  clearSupersededPressure,
  convertSolverDraft,
  createSolverDraft,
  editSolverDraft,
  isShotAngleExpired,
  type ParsedSolverDraft,
  parseSolverDraft,
  resetShotAngle,
  type SolverDraft,
} from "../validation";
import { useClockValue } from "./useClockValue";
import { useDatabase, useDatabaseValue } from "./useDatabase";

type SolverDraftAccess = ParsedSolverDraft & {
  draft: SolverDraft;
  updateDraft: (changes: Partial<SolverDraft>) => void;
};

const getDraftInUnits = (
  storedDraft: SolverDraft | undefined,
  unitSettings: UnitSettings,
): SolverDraft =>
  storedDraft ? convertSolverDraft(storedDraft, unitSettings) : createSolverDraft(unitSettings);

/** Several cards use the draft, and share one parse of each change. */
const parseStoredDraft = memoizeOne(
  (storedDraft: SolverDraft | undefined, unitSettings: UnitSettings, isAngleExpired: boolean) => {
    const currentDraft = clearSupersededPressure(getDraftInUnits(storedDraft, unitSettings));
    const draft = isAngleExpired ? resetShotAngle(currentDraft) : currentDraft;
    return { draft, ...parseSolverDraft(draft) };
  },
);

/** The solver's fields, stored on every change, with their parsed values or errors. */
export const useSolverDraft = (): SolverDraftAccess => {
  const storedDraft = useDatabaseValue(({ store }) => store.getState().solverDraft);
  const unitSettings = useDatabaseValue(({ store }) => store.getState().preferences);
  const database = useDatabase();
  const isAngleExpired = useClockValue(
    (currentTimeMs) => storedDraft !== undefined && isShotAngleExpired(storedDraft, currentTimeMs),
  );

  const updateDraft = (changes: Partial<SolverDraft>): void => {
    const currentDraft = getDraftInUnits(database.store.getState().solverDraft, unitSettings);
    database.saveSolverDraft(editSolverDraft(currentDraft, changes, Date.now()));
  };

  return { ...parseStoredDraft(storedDraft, unitSettings, isAngleExpired), updateDraft };
};

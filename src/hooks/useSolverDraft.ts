import memoizeOne from "memoize-one";

import type { UnitSystem } from "../units";
import {
  convertSolverDraft,
  createSolverDraft,
  type ParsedSolverDraft,
  parseSolverDraft,
  type SolverDraft,
} from "../validation";
import { useDatabase, useDatabaseValue, usePreference } from "./useDatabase";

type SolverDraftAccess = ParsedSolverDraft & {
  draft: SolverDraft;
  updateDraft: (changes: Partial<SolverDraft>) => void;
};

const getDisplayedDraft = (
  storedDraft: SolverDraft | undefined,
  unitSystem: UnitSystem,
): SolverDraft =>
  storedDraft ? convertSolverDraft(storedDraft, unitSystem) : createSolverDraft(unitSystem);

/** Several cards use the draft, and share one parse of each change. */
const parseStoredDraft = memoizeOne(
  (storedDraft: SolverDraft | undefined, unitSystem: UnitSystem) => {
    const draft = getDisplayedDraft(storedDraft, unitSystem);
    return { draft, ...parseSolverDraft(draft) };
  },
);

/** The solver's fields, stored on every change, with their parsed values or errors. */
export const useSolverDraft = (): SolverDraftAccess => {
  const storedDraft = useDatabaseValue(({ store }) => store.getState().solverDraft);
  const unitSystem = usePreference("unitSystem");
  const database = useDatabase();

  const updateDraft = (changes: Partial<SolverDraft>): void => {
    const currentDraft = getDisplayedDraft(database.store.getState().solverDraft, unitSystem);
    database.saveSolverDraft({ ...currentDraft, ...changes });
  };

  return { ...parseStoredDraft(storedDraft, unitSystem), updateDraft };
};

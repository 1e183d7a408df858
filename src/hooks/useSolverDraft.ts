import memoizeOne from "memoize-one";

import type { UnitSettings } from "../units/unitSystem";
import {
  convertSolverDraft,
  createSolverDraft,
  type ParsedSolverDraft,
  parseSolverDraft,
  type SolverDraft,
} from "../validation";
import { useDatabase, useDatabaseValue } from "./useDatabase";

type SolverDraftAccess = ParsedSolverDraft & {
  draft: SolverDraft;
  updateDraft: (changes: Partial<SolverDraft>) => void;
};

const getDisplayedDraft = (
  storedDraft: SolverDraft | undefined,
  unitSettings: UnitSettings,
): SolverDraft =>
  storedDraft ? convertSolverDraft(storedDraft, unitSettings) : createSolverDraft(unitSettings);

/** Several cards use the draft, and share one parse of each change. */
const parseStoredDraft = memoizeOne(
  (storedDraft: SolverDraft | undefined, unitSettings: UnitSettings) => {
    const draft = getDisplayedDraft(storedDraft, unitSettings);
    return { draft, ...parseSolverDraft(draft) };
  },
);

/** The solver's fields, stored on every change, with their parsed values or errors. */
export const useSolverDraft = (): SolverDraftAccess => {
  const storedDraft = useDatabaseValue(({ store }) => store.getState().solverDraft);
  const unitSettings = useDatabaseValue(({ store }) => store.getState().preferences);
  const database = useDatabase();

  const updateDraft = (changes: Partial<SolverDraft>): void => {
    const currentDraft = getDisplayedDraft(database.store.getState().solverDraft, unitSettings);
    database.saveSolverDraft({ ...currentDraft, ...changes });
  };

  return { ...parseStoredDraft(storedDraft, unitSettings), updateDraft };
};

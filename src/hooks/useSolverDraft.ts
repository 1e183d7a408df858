import { useCallback, useMemo } from "react";

import type { UnitSystem } from "../units";
import {
  convertSolverDraft,
  createSolverDraft,
  type ParsedSolverDraft,
  parseSolverDraft,
  type SolverDraft,
} from "../validation";
import { useDatabaseValue, usePreference } from "./useDatabase";
import { useWriteOperation } from "./useWriteOperation";

type SolverDraftAccess = ParsedSolverDraft & {
  draft: SolverDraft;
  updateDraft: (changes: Partial<SolverDraft>) => void;
};

const getDisplayedDraft = (
  storedDraft: SolverDraft | undefined,
  unitSystem: UnitSystem,
): SolverDraft =>
  storedDraft ? convertSolverDraft(storedDraft, unitSystem) : createSolverDraft(unitSystem);

/** The solver's fields, stored on every change, with their parsed values or errors. */
export const useSolverDraft = (): SolverDraftAccess => {
  const storedDraft = useDatabaseValue(({ store }) => store.getState().solverDraft);
  const unitSystem = usePreference("unitSystem");
  const runWrite = useWriteOperation();

  const updateDraft = useCallback(
    (changes: Partial<SolverDraft>) => {
      runWrite((database) => {
        const currentDraft = getDisplayedDraft(database.store.getState().solverDraft, unitSystem);
        database.saveSolverDraft({ ...currentDraft, ...changes });
      });
    },
    [runWrite, unitSystem],
  );

  return useMemo(() => {
    const draft = getDisplayedDraft(storedDraft, unitSystem);
    return { draft, updateDraft, ...parseSolverDraft(draft) };
  }, [storedDraft, unitSystem, updateDraft]);
};

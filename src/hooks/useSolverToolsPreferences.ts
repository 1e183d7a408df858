import { useShallow } from "zustand/react/shallow";

import type { CorrectionSettings, SolverToolsPreferences } from "../validation";
import { useDatabaseValue } from "./useDatabase";
import { useWriteOperation } from "./useWriteOperation";

/** Compared by value, so that a change to another preference does not solve the shot again. */
export const useCorrectionSettings = (): CorrectionSettings =>
  useDatabaseValue(useShallow(({ store }) => store.getState().preferences.solverTools.corrections));

export const useSolverToolsUpdate = (): ((changes: Partial<SolverToolsPreferences>) => void) => {
  const runWrite = useWriteOperation();

  return (changes) =>
    runWrite((database) => {
      const { solverTools } = database.store.getState().preferences;
      database.updatePreferences({ solverTools: { ...solverTools, ...changes } });
    });
};

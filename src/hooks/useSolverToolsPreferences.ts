import type { CorrectionSettings, SolverToolsPreferences } from "../validation";
import { useDatabaseValue } from "./useDatabase";
import { useWriteOperation } from "./useWriteOperation";

export const useCorrectionSettings = (): CorrectionSettings =>
  useDatabaseValue(({ store }) => store.getState().preferences.solverTools.corrections);

export const useSolverToolsUpdate = (): ((changes: Partial<SolverToolsPreferences>) => void) => {
  const runWrite = useWriteOperation();

  return (changes) =>
    runWrite((database) => {
      const { solverTools } = database.store.getState().preferences;
      database.updatePreferences({ solverTools: { ...solverTools, ...changes } });
    });
};

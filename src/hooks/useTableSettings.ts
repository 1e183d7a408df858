import { selectDefaultTableRange } from "../analytics";
import { saveRecord } from "../services/storage";
import type { CorrectionUnit } from "../units";
import {
  DISTANCE_RULE,
  findVersion1TableRange,
  getRoundedRangeInUnit,
  type Load,
  type TableRange,
} from "../validation";
import { useResolvedCorrectionUnit } from "./useCorrectionUnit";
import { usePreference } from "./useDatabase";
import { useFlightLimits } from "./useFlightLimits";
import type { SolverSetup } from "./useSolverSetup";
import { useWriteOperation } from "./useWriteOperation";

type TableSettingsAccess = {
  tableRange: TableRange;
  correctionUnit: CorrectionUnit;
  updateSettings: (changes: Load["tableSettings"]) => void;
};

/** What the load's table, chart and range card share. A default range extends to the target. */
export const useTableSettings = (setup: SolverSetup): TableSettingsAccess => {
  const { rifle, load } = setup.profile;
  const { projectile, tableSettings } = load;
  const { text: targetText, unit } = setup.input.distance;
  const runWrite = useWriteOperation();
  const correctionUnit = useResolvedCorrectionUnit(rifle, tableSettings?.correctionUnit);
  const { transonicDistanceM } = useFlightLimits(setup);
  const defaultRange =
    findVersion1TableRange(usePreference("tableRanges"), projectile) ??
    selectDefaultTableRange(projectile, unit, transonicDistanceM);

  const step = tableSettings?.step ?? defaultRange.step;
  const targetStepDistance = Math.ceil(Number(targetText) / defaultRange.step) * defaultRange.step;
  const maximum = Math.min(
    tableSettings?.maximum ?? Math.max(defaultRange.maximum, targetStepDistance),
    getRoundedRangeInUnit(DISTANCE_RULE, unit).maximum,
  );

  return {
    tableRange: { step, maximum },
    correctionUnit,
    updateSettings: (changes) =>
      runWrite((database) =>
        saveRecord(database, "loads", { ...load, tableSettings: { ...tableSettings, ...changes } }),
      ),
  };
};

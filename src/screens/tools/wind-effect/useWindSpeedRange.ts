import { usePreference, useWriteOperation } from "../../../hooks";
import {
  DEFAULT_WIND_SPEED_RANGES,
  type WindSpeed,
  type WindSpeedRange,
} from "../../../validation";

/** The stored speed fields of the current unit system, or the default range in `defaultUnit`. */
export const useWindSpeedRange = (
  defaultUnit: WindSpeed["unit"],
): [WindSpeedRange, (fields: WindSpeedRange) => void] => {
  const unitSystem = usePreference("unitSystem");
  const runWrite = useWriteOperation();
  const storedFields = usePreference("windSpeedRanges")[unitSystem];

  const saveFields = (fields: WindSpeedRange): boolean =>
    runWrite((database) => {
      const { windSpeedRanges } = database.store.getState().preferences;
      database.updatePreferences({ windSpeedRanges: { ...windSpeedRanges, [unitSystem]: fields } });
    });

  return [storedFields ?? DEFAULT_WIND_SPEED_RANGES[defaultUnit], saveFields];
};

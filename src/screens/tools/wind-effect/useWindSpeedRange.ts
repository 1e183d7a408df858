import { useDisplayUnits, usePreference, useWriteOperation } from "../../../hooks";
import { getDisplayUnits } from "../../../units/unitSystem";
import { DEFAULT_WIND_SPEED_RANGES, type WindSpeedRange } from "../../../validation";

/** The speed fields that were stored under the current wind unit setting, or its default range. */
export const useWindSpeedRange = (): [WindSpeedRange, (fields: WindSpeedRange) => void] => {
  const unitSystem = usePreference("unitSystem");
  const settingUnit = useDisplayUnits().wind;
  const runWrite = useWriteOperation();
  const storedFields = usePreference("windSpeedRanges")[unitSystem];
  const storedSettingUnit = storedFields?.settingUnit ?? getDisplayUnits({ unitSystem }).wind;
  const currentFields = storedSettingUnit === settingUnit ? storedFields : undefined;

  const saveFields = (fields: WindSpeedRange): boolean =>
    runWrite((database) => {
      const { windSpeedRanges } = database.store.getState().preferences;
      database.updatePreferences({
        windSpeedRanges: { ...windSpeedRanges, [unitSystem]: { ...fields, settingUnit } },
      });
    });

  return [currentFields ?? DEFAULT_WIND_SPEED_RANGES[settingUnit], saveFields];
};

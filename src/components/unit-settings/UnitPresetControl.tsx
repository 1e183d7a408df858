import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDisplayUnits, useWriteOperation } from "../../hooks";
import { findUnitSystem, UNIT_SYSTEMS } from "../../units/unitSystem";
import { SegmentedControl } from "../segmented-control/SegmentedControl";

/** A preset sets every unit. While the units are mixed, neither preset is selected. */
export const UnitPresetControl = (): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const runWrite = useWriteOperation();

  return (
    <SegmentedControl
      accessibilityLabel={t("common.units.title")}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.units.systems.${value}`) }))}
      value={findUnitSystem(units)}
      onChange={(unitSystem) =>
        runWrite((database) => database.updatePreferences({ unitSystem, unitOverrides: undefined }))
      }
    />
  );
};

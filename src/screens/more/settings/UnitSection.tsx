import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, SegmentedControl } from "../../../components";
import { joinSummary } from "../../../units";
import { getDisplayUnits, UNIT_SYSTEMS } from "../../../units/unitSystem";
import { usePreferenceState } from "./usePreferenceState";

export const UnitSection = (): ReactElement => {
  const { t } = useTranslation();
  const [unitSystem, setUnitSystem] = usePreferenceState("unitSystem");
  const { distance, offset, velocity, energy } = getDisplayUnits({ unitSystem });

  return (
    <>
      <SectionHeader
        title={t("more.settings.units")}
        detail={joinSummary([distance, offset, velocity, energy])}
      />
      <SegmentedControl
        accessibilityLabel={t("more.settings.units")}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`more.settings.unitSystems.${value}`),
        }))}
        value={unitSystem}
        onChange={setUnitSystem}
      />
    </>
  );
};

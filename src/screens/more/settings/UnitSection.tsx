import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CollapsibleSection,
  SectionHeader,
  UnitKindControls,
  UnitPresetControl,
} from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { summariseUnits } from "../../../units/unitSystem";

export const UnitSection = (): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();

  return (
    <>
      <SectionHeader title={t("common.units.title")} detail={t("common.units.detail")} />
      <UnitPresetControl />
      <CollapsibleSection title={t("more.settings.mixUnits")} summary={summariseUnits(units)}>
        <UnitKindControls />
      </CollapsibleSection>
    </>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components";
import { UnitKindControls } from "../../../components/unit-settings/UnitKindControls";
import { UnitPresetControl } from "../../../components/unit-settings/UnitPresetControl";

export const UnitSection = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("common.units.title")} detail={t("common.units.detail")} />
      <UnitPresetControl />
      <UnitKindControls />
    </>
  );
};

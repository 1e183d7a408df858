import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, UnitKindControls, UnitPresetControl } from "../../../components";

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

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components";
import { ChargeFields } from "./ChargeFields";
import { ChargePreview } from "./ChargePreview";
import { PowderFields } from "./PowderFields";
import type { PlanLimitsProps } from "./usePlanLimits";

export const ChargePlanSections = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <PowderFields control={control} testId={testId} />

      <SectionHeader title={t("loadDevelopment.charges")} />

      <ChargeFields control={control} />

      <ChargePreview control={control} testId={testId} />
    </>
  );
};

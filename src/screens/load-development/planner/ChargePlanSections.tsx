import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, SectionHeader } from "../../../components";
import { ChargeFields } from "./ChargeFields";
import { ChargePreview } from "./ChargePreview";
import { InheritedLimits } from "./InheritedLimits";
import { DistanceField, PowderField } from "./SharedPlanFields";
import type { PlanLimitsProps } from "./usePlanLimits";

export const ChargePlanSections = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <FieldRow>
        <PowderField control={control} />
        <DistanceField control={control} />
      </FieldRow>

      <SectionHeader title={t("loadDevelopment.charges")} />
      <InheritedLimits control={control} testId={testId} />
      <ChargeFields control={control} />

      <ChargePreview control={control} testId={testId} />
    </>
  );
};

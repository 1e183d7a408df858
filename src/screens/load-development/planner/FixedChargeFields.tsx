import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormQuantityField, SectionHeader } from "../../../components";
import { CHARGE_RULE } from "../../../validation";
import { InheritedLimits } from "./InheritedLimits";
import { MaximumChargeField, PowderField } from "./SharedPlanFields";
import type { PlanLimitsProps } from "./usePlanLimits";

/** Never collapsed, because the safety limits depend on these fields. */
export const FixedChargeFields = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("comparison.planner.handload")} detail={t("common.optional")} />
      <PowderField control={control} />
      <InheritedLimits control={control} testId={testId} />
      <FormQuantityField
        control={control}
        name="fixedCharge"
        label={t("loadDevelopment.figures.weight")}
        hint={t("comparison.planner.chargeHint")}
        rule={CHARGE_RULE}
      />
      <MaximumChargeField control={control} />
    </>
  );
};

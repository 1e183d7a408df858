import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ComponentNameField, FormQuantityField } from "../../../components";
import { CHARGE_RULE } from "../../../validation";
import { InheritedLimit } from "./InheritedLimit";
import { type PlanLimitsProps, usePlanLimits } from "./usePlanLimits";

/** The powder, the limits that its other tests set, and its maximum. */
export const PowderFields = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const { pressure, maximum } = usePlanLimits({ control, testId });

  return (
    <>
      <ComponentNameField control={control} name="powder" component="powder" />
      {pressure && <InheritedLimit {...pressure} kind="pressure" />}
      {maximum?.sourceTest && <InheritedLimit {...maximum} kind="maximum" />}
      <FormQuantityField
        control={control}
        name="maximumCharge"
        label={t("loadDevelopment.fields.maximumCharge")}
        hint={t("loadDevelopment.planner.maximumHint")}
        rule={CHARGE_RULE}
      />
    </>
  );
};

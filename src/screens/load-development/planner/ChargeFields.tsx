import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, FormNumberField, FormQuantityField } from "../../../components";
import { CHARGE_COUNT_RULE, CHARGE_RULE, CHARGE_STEP_RULE } from "../../../validation";
import type { PlanControlProps } from "./planControlProps";

export const ChargeFields = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <FieldRow>
        <FormQuantityField
          control={control}
          name="startCharge"
          label={t("loadDevelopment.fields.startCharge")}
          rule={CHARGE_RULE}
        />
        <FormQuantityField
          control={control}
          name="step"
          label={t("loadDevelopment.fields.step")}
          rule={CHARGE_STEP_RULE}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="chargeCount"
        label={t("loadDevelopment.fields.chargeCount")}
        placeholder={`${CHARGE_COUNT_RULE.minimum}–${CHARGE_COUNT_RULE.maximum}`}
        rule={CHARGE_COUNT_RULE}
      />
    </>
  );
};

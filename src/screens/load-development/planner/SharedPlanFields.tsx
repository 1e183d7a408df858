import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormQuantityField, FormTextField } from "../../../components";
import { CHARGE_RULE, DISTANCE_RULE } from "../../../validation";
import type { PlanControlProps } from "./planControlProps";

export const PowderField = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="powder"
      label={t("loadDevelopment.fields.powder")}
      autoCorrect={false}
    />
  );
};

export const DistanceField = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormQuantityField
      control={control}
      name="distance"
      label={t("loadDevelopment.fields.distance")}
      rule={DISTANCE_RULE}
    />
  );
};

export const MaximumChargeField = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <FormQuantityField
      control={control}
      name="maximumCharge"
      label={t("loadDevelopment.fields.maximumCharge")}
      hint={t("loadDevelopment.planner.maximumHint")}
      rule={CHARGE_RULE}
    />
  );
};

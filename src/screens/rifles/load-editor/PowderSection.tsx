import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, FormQuantityField, SectionHeader, Text } from "../../../components";
import { POWDER_SENSITIVITY_RULE, TEMPERATURE_RULE } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

export const PowderSection = ({ form: { control } }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("rifles.powder")} />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="powderSensitivity"
          label={t("rifles.fields.powderSensitivity")}
          rule={POWDER_SENSITIVITY_RULE}
        />
        <FormQuantityField
          control={control}
          name="powderTemperature"
          label={t("rifles.fields.powderTemperature")}
          rule={TEMPERATURE_RULE}
        />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t("rifles.loadEditor.powderHint")}
      </Text>
    </>
  );
};

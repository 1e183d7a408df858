import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TestedCharge } from "../../../analytics";
import { FieldRow, FormQuantityField, SectionHeader, Text } from "../../../components";
import { DISTANCE_RULE, ZERO_HEIGHT_RULE } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";
import { TestImpactRow } from "./TestImpactRow";

type Props = LoadSectionProps & { testedCharge?: TestedCharge };

export const ZeroSection = ({ form, testedCharge }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <SectionHeader title={t("rifles.zero")} />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="zero.distance"
          label={t("rifles.fields.zeroDistance")}
          rule={DISTANCE_RULE}
        />
        <FormQuantityField
          control={control}
          name="zero.height"
          label={t("rifles.fields.zeroHeight")}
          rule={ZERO_HEIGHT_RULE}
        />
      </FieldRow>
      <Text variant="caption" tone="muted" className="-mt-2">
        {t("rifles.loadEditor.zeroHint")}
      </Text>
      {testedCharge && <TestImpactRow form={form} testedCharge={testedCharge} />}
    </>
  );
};

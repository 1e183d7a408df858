import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  FieldRow,
  FormNumberField,
  SectionHeader,
  SegmentedControl,
  Text,
} from "../../../components";
import { SHOTS_PER_VARIANT_RULE } from "../../../validation";
import { DepthFields } from "./DepthFields";
import { FixedChargeFields } from "./FixedChargeFields";
import { NamedVariantFields } from "./NamedVariantFields";
import { DistanceField } from "./SharedPlanFields";
import type { PlanLimitsProps } from "./usePlanLimits";

const VARIABLES = ["seatingDepth", "name"] as const;

export const ComparisonPlanSections = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const { value: variable, onChange } = useController({ control, name: "variable" }).field;

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="shotsPerCharge"
          label={t("comparison.planner.shotsPerVariant")}
          rule={SHOTS_PER_VARIANT_RULE}
        />
        <DistanceField control={control} />
      </FieldRow>

      <SectionHeader title={t("comparison.planner.variants")} />
      <SegmentedControl
        variant="tinted"
        accessibilityLabel={t("comparison.planner.variable")}
        options={VARIABLES.map((value) => ({
          value,
          label: t(`comparison.variables.${value}.name`),
        }))}
        value={variable}
        onChange={onChange}
      />
      <Text variant="caption" tone="muted">
        {t(`comparison.variables.${variable}.hint`)}
      </Text>
      {variable === "name" ? (
        <NamedVariantFields control={control} />
      ) : (
        <DepthFields control={control} />
      )}

      <FixedChargeFields control={control} testId={testId} />
    </>
  );
};

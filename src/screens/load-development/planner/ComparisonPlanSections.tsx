import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormQuantityField, SectionHeader, SegmentedControl, Text } from "../../../components";
import { CHARGE_RULE } from "../../../validation";
import { DepthFields } from "./DepthFields";
import { NamedVariantFields } from "./NamedVariantFields";
import { PowderFields } from "./PowderFields";
import type { PlanLimitsProps } from "./usePlanLimits";

const VARIABLES = ["seatingDepth", "name"] as const;

export const ComparisonPlanSections = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const { value: variable, onChange } = useController({ control, name: "variable" }).field;

  return (
    <>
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

      <SectionHeader title={t("comparison.planner.handload")} detail={t("common.optional")} />
      <PowderFields control={control} testId={testId} />
      <FormQuantityField
        control={control}
        name="fixedCharge"
        label={t("loadDevelopment.figures.weight")}
        hint={t("comparison.planner.chargeHint")}
        rule={CHARGE_RULE}
      />
    </>
  );
};

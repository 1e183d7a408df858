import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow, FormNumberField, FormQuantityField } from "../../../components";
import {
  DEPTH_STEP_RULE,
  depthSeriesFormSchema,
  listSeatingDepths,
  parseIntegerField,
  SEATING_DEPTH_RULE,
  SHOTS_PER_VARIANT_RULE,
  VARIANT_COUNT_RULE,
} from "../../../validation";
import type { PlanControlProps } from "./planControlProps";
import { SeriesPreview } from "./SeriesPreview";

export const DepthFields = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  const [startDepth, depthStep, chargeCount, shotsPerCharge] = useWatch({
    control,
    name: ["startDepth", "depthStep", "chargeCount", "shotsPerCharge"],
  });
  const series = depthSeriesFormSchema.safeParse({ startDepth, depthStep, chargeCount }).data;

  return (
    <>
      <FieldRow>
        <FormQuantityField
          control={control}
          name="startDepth"
          label={t("comparison.planner.startDepth")}
          rule={SEATING_DEPTH_RULE}
        />
        <FormQuantityField
          control={control}
          name="depthStep"
          label={t("loadDevelopment.fields.step")}
          rule={DEPTH_STEP_RULE}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="chargeCount"
        label={t("comparison.planner.depthCount")}
        placeholder={`${VARIANT_COUNT_RULE.minimum}–${VARIANT_COUNT_RULE.maximum}`}
        rule={VARIANT_COUNT_RULE}
      />
      <SeriesPreview
        values={series && listSeatingDepths(series)}
        shotCount={parseIntegerField(shotsPerCharge, SHOTS_PER_VARIANT_RULE).value}
        emptyMessage={t("comparison.planner.previewEmpty")}
      />
    </>
  );
};

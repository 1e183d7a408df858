import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, SectionHeader, Text } from "../../../components";
import {
  chargeSeriesFormSchema,
  findChargeLimitError,
  isWithinLimits,
  listChargeWeights,
  parseIntegerField,
  SHOTS_PER_CHARGE_RULE,
} from "../../../validation";
import { type PlanLimitsProps, usePlanLimits } from "./usePlanLimits";

/** The charges and the round count of the fields as they are typed. */
export const ChargePreview = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const [startCharge, step, chargeCount, shotsPerCharge] = useWatch({
    control,
    name: ["startCharge", "step", "chargeCount", "shotsPerCharge"],
  });
  const { errors } = useFormState({ control, name: "maximumCharge" });
  const series = chargeSeriesFormSchema.safeParse({ startCharge, step, chargeCount }).data;
  const shotCount = parseIntegerField(shotsPerCharge, SHOTS_PER_CHARGE_RULE).value;
  const limits = usePlanLimits({ control, testId });
  const limitError = series && findChargeLimitError(series, limits);

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.planner.preview")}
        detail={
          series && shotCount
            ? t("loadDevelopment.roundCount", { count: series.chargeCount * shotCount })
            : undefined
        }
      />
      {series ? (
        <View className="flex-row flex-wrap gap-1.5">
          {listChargeWeights(series).map((weight, index) => {
            const exceedsLimit = !isWithinLimits(weight, limits);
            return (
              <View
                key={index}
                className={`border-2 bg-surface px-2 py-1 ${exceedsLimit ? "border-dashed border-danger" : "border-border"}`}
              >
                <Text variant="strong" tone={exceedsLimit ? "danger" : "text"}>
                  {weight.text}
                </Text>
              </View>
            );
          })}
        </View>
      ) : (
        <Notice message={t("loadDevelopment.planner.previewEmpty")} />
      )}
      {!errors.maximumCharge && limitError && <Notice tone="danger" message={limitError} />}
    </>
  );
};

import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components";
import {
  chargeSeriesFormSchema,
  findChargeLimitError,
  isWithinLimits,
  listChargeWeights,
  parseIntegerField,
  SHOTS_PER_CHARGE_RULE,
} from "../../../validation";
import { SeriesPreview } from "./SeriesPreview";
import { type PlanLimitsProps, usePlanLimits } from "./usePlanLimits";

/** The charges and the round count of the fields as they are typed. */
export const ChargePreview = ({ control, testId }: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const [startCharge, step, chargeCount, shotsPerCharge] = useWatch({
    control,
    name: ["startCharge", "step", "chargeCount", "shotsPerCharge"],
  });

  const series = chargeSeriesFormSchema.safeParse({ startCharge, step, chargeCount }).data;
  const shotCount = parseIntegerField(shotsPerCharge, SHOTS_PER_CHARGE_RULE).value;
  const limits = usePlanLimits({ control, testId });
  const limitError = series && findChargeLimitError(series, limits);

  return (
    <>
      <SeriesPreview
        values={
          series &&
          listChargeWeights(series).map((weight) => ({
            text: weight.text,
            exceedsLimit: !isWithinLimits(weight, limits),
          }))
        }
        shotCount={shotCount}
        emptyMessage={t("loadDevelopment.planner.previewEmpty")}
      />
      {limitError && <Notice tone="danger" message={limitError} />}
    </>
  );
};

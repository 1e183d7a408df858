import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components";
import { formatChargeLimit } from "../../../validation";
import { type PlanLimitsProps, usePlanLimits } from "./usePlanLimits";

/** The limits that other tests of the load and powder set for the plan. */
export const InheritedLimits = (props: PlanLimitsProps): ReactElement => {
  const { t } = useTranslation();
  const { pressure, maximum } = usePlanLimits(props);

  return (
    <>
      {pressure && (
        <Notice
          tone="wind"
          message={t("loadDevelopment.planner.knownPressure", {
            limit: formatChargeLimit(pressure),
          })}
        />
      )}
      {maximum?.sourceTest && (
        <Notice
          message={t("loadDevelopment.planner.knownMaximum", { limit: formatChargeLimit(maximum) })}
        />
      )}
    </>
  );
};

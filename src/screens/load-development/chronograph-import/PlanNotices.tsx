import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findPressureLimit, type ImportMapping, type ImportPlan } from "../../../analytics";
import { Notice } from "../../../components";
import { formatQuantity } from "../../../units";

const COUNT_NAMES = ["suspectCount", "surplusCount", "missingCount", "replacedCount"] as const;

type Props = { plan: ImportPlan; mapping: ImportMapping };

export const PlanNotices = ({ plan, mapping }: Props): ReactElement => {
  const { t } = useTranslation();
  if (mapping.chargeIndexes.length === 0) {
    return <Notice tone="wind" message={t("chronograph.notices.noCharges")} />;
  }

  const countNames = COUNT_NAMES.filter((name) => plan[name] > 0);
  if (countNames.length === 0) return <Notice message={t("chronograph.notices.complete")} />;

  const pressureLimit = findPressureLimit(plan.updatedCharges);
  return (
    <>
      {countNames.map((name) => (
        <Notice
          key={name}
          tone="wind"
          message={t(`chronograph.notices.${name}`, { count: plan[name] })}
        />
      ))}
      {pressureLimit && mapping.mode === "round-robin" && plan.missingCount > 0 && (
        <Notice
          tone="wind"
          message={t("chronograph.notices.stoppedCharge", {
            charge: formatQuantity(pressureLimit.weight),
          })}
        />
      )}
    </>
  );
};

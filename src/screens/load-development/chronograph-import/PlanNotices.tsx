import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  findPressureCharge,
  type ImportMapping,
  type ImportPlan,
  type ReadingsUpdater,
} from "../../../analytics";
import { Notice } from "../../../components";
import { type ChargeNoun, formatChargeName } from "../../../validation";
import { SuspectReadingsNotice } from "./SuspectReadingsNotice";

const COUNT_NAMES = ["surplusCount", "missingCount", "replacedCount"] as const;

type Props = {
  plan: ImportPlan;
  mapping: ImportMapping;
  noun: ChargeNoun;
  onUpdate: ReadingsUpdater;
};

export const PlanNotices = ({ plan, mapping, noun, onUpdate }: Props): ReactElement => {
  const { t } = useTranslation();
  if (mapping.chargeIndexes.length === 0) {
    return <Notice tone="wind" message={t("chronograph.notices.noCharges", { context: noun })} />;
  }

  const countNames = COUNT_NAMES.filter((name) => plan[name] > 0);
  const pressureCharge = findPressureCharge(plan.updatedCharges);
  return (
    <>
      {plan.suspectCount > 0 && (
        <SuspectReadingsNotice count={plan.suspectCount} onUpdate={onUpdate} />
      )}
      {countNames.length === 0 && <Notice message={t("chronograph.notices.complete")} />}
      {countNames.map((name) => (
        <Notice
          key={name}
          tone="wind"
          message={t(`chronograph.notices.${name}`, { count: plan[name] })}
        />
      ))}
      {pressureCharge && mapping.mode === "round-robin" && plan.missingCount > 0 && (
        <Notice
          tone="wind"
          message={t("chronograph.notices.stoppedCharge", {
            charge: formatChargeName(pressureCharge),
          })}
        />
      )}
    </>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, SwitchRow } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { updateCharge } from "../../../services/storage";
import { type ChargeResult, formatChargeName } from "../../../validation";

export const PressureSection = ({ charge }: { charge: ChargeResult }): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.recording.pressure")}
        detail={formatChargeName(charge)}
      />
      <SwitchRow
        label={t("loadDevelopment.recording.pressureSigns")}
        detail={t("loadDevelopment.recording.pressureDetail")}
        value={charge.hasPressureSigns}
        onChange={(value) =>
          runWrite((database) => updateCharge(database, charge, { hasPressureSigns: value }))
        }
      />
    </>
  );
};

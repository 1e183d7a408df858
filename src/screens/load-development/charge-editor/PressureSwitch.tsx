import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { type ChargeKey, updateCharge } from "../../../services/storage";

type Props = ChargeKey & { hasPressureSigns: boolean };

export const PressureSwitch = ({ hasPressureSigns, ...chargeKey }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();

  return (
    <SwitchRow
      label={t("loadDevelopment.recording.pressureSigns")}
      detail={t("loadDevelopment.recording.pressureDetail")}
      value={hasPressureSigns}
      onChange={(value) =>
        runWrite((database) => updateCharge(database, chargeKey, { hasPressureSigns: value }))
      }
    />
  );
};

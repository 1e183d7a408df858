import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createPowderSensitivity, type PowderSensitivityEstimate } from "../../../../analytics";
import { ListRow, Notice } from "../../../../components";
import { useDisplayUnits } from "../../../../hooks";
import { formatQuantity } from "../../../../units";
import type { StringRecords } from "./stringRecords";
import { useLoadUpdate } from "./useLoadUpdate";

type Props = StringRecords & { estimate: PowderSensitivityEstimate };

/** Offers the sensitivity, or says why it is not offered. */
export const SensitivityResult = ({ velocityString, load, estimate }: Props): ReactElement => {
  const { t } = useTranslation();
  const { applySensitivity } = useLoadUpdate({ velocityString, load });
  const sensitivity = createPowderSensitivity(
    estimate.sensitivityMpsPerC,
    useDisplayUnits().powderSensitivity,
  );
  if (estimate.verdict !== "supported") {
    return <Notice message={t(`velocityStrings.temperature.${estimate.verdict}`)} />;
  }

  const rate = t(`velocityStrings.temperature.rates.${sensitivity.unit}`, {
    value: sensitivity.text,
  });
  if (
    load.powderSensitivity &&
    formatQuantity(load.powderSensitivity) === formatQuantity(sensitivity)
  ) {
    return <Notice message={t("velocityStrings.temperature.inUse", { rate })} />;
  }
  return (
    <ListRow
      title={rate}
      detail={t("velocityStrings.temperature.use")}
      onPress={() => applySensitivity(sensitivity)}
    />
  );
};

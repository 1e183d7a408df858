import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../../hooks";
import { formatQuantity, NO_VALUE } from "../../../units";
import { CONDITION_FIELDS, findEstimatedPressure } from "../../../validation";
import { ConditionTile } from "./ConditionTile";

type Props = { onPress: () => void };

export const AirTile = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const estimatedPressure = findEstimatedPressure(draft);
  const pressure = estimatedPressure
    ? t("solver.air.estimatedPressure", { pressure: formatQuantity(estimatedPressure) })
    : formatQuantity(draft.pressure);

  return (
    <ConditionTile
      title={t("solver.air.title")}
      value={errors.temperature ? NO_VALUE : draft.temperature.text}
      unit={draft.temperature.unit}
      detail={errors.pressure || errors.altitude ? NO_VALUE : pressure}
      hasError={CONDITION_FIELDS.air.some((field) => errors[field])}
      onPress={onPress}
    />
  );
};

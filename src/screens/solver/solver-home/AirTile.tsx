import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../../hooks";
import { formatQuantity, NO_VALUE } from "../../../units";
import {
  CONDITION_FIELDS,
  findEstimatedPressure,
  parseQuantityField,
  PRESSURE_RULE,
  TEMPERATURE_RULE,
} from "../../../validation";
import { ConditionTile } from "./ConditionTile";
import { formatTileValue } from "./formatTileValue";

type Props = { onPress: () => void };

export const AirTile = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const temperature = parseQuantityField(draft.temperature, TEMPERATURE_RULE).value;
  const typedPressure = parseQuantityField(draft.pressure, PRESSURE_RULE).value;
  const estimatedPressure = findEstimatedPressure(draft);
  const pressure = estimatedPressure
    ? t("solver.air.estimatedPressure", { pressure: formatQuantity(estimatedPressure) })
    : typedPressure && formatQuantity(typedPressure);

  return (
    <ConditionTile
      title={t("solver.air.title")}
      value={formatTileValue(temperature)}
      unit={temperature?.unit}
      detail={pressure ?? NO_VALUE}
      hasError={CONDITION_FIELDS.air.some((field) => errors[field])}
      onPress={onPress}
    />
  );
};

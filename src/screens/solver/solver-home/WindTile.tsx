import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../../hooks";
import { formatClockDirection, NO_VALUE } from "../../../units";
import {
  CONDITION_FIELDS,
  parseDirectionDeg,
  parseQuantityField,
  WIND_SPEED_RULE,
} from "../../../validation";
import { ConditionTile } from "./ConditionTile";
import { formatTileValue } from "./formatTileValue";

type Props = { onPress: () => void };

export const WindTile = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const speed = parseQuantityField(draft.windSpeed, WIND_SPEED_RULE).value;
  const directionDeg = parseDirectionDeg(draft.windDirection);

  return (
    <ConditionTile
      title={t("solver.wind.title")}
      value={formatTileValue(speed)}
      unit={speed?.unit}
      detail={directionDeg === undefined ? NO_VALUE : formatClockDirection(directionDeg)}
      valueTone="wind"
      hasError={CONDITION_FIELDS.wind.some((field) => errors[field])}
      onPress={onPress}
    />
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../../hooks";
import { formatClockDirection, NO_VALUE } from "../../../units";
import { CONDITION_FIELDS, parseDirectionDeg } from "../../../validation";
import { ConditionTile } from "./ConditionTile";

type Props = { onPress: () => void };

export const WindTile = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors } = useSolverDraft();
  const directionDeg = parseDirectionDeg(draft.windDirection);

  return (
    <ConditionTile
      title={t("solver.wind.title")}
      value={errors.windSpeed ? NO_VALUE : draft.windSpeed.text}
      unit={draft.windSpeed.unit}
      detail={directionDeg === undefined ? NO_VALUE : formatClockDirection(directionDeg)}
      valueTone="wind"
      hasError={CONDITION_FIELDS.wind.some((field) => errors[field])}
      onPress={onPress}
    />
  );
};

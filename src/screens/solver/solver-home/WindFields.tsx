import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  FieldRow,
  QuantityField,
  Text,
  WindDirectionDial,
  WindSpeedDial,
} from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { DIRECTION_RULE, WIND_SPEED_RULE } from "../../../validation";

export const WindFields = (): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();

  return (
    <>
      <FieldRow>
        <QuantityField
          label={t("solver.wind.speed")}
          rule={WIND_SPEED_RULE}
          value={draft.windSpeed}
          error={errors.windSpeed}
          onChange={(windSpeed) => updateDraft({ windSpeed })}
        />
        <QuantityField
          label={t("solver.wind.direction")}
          rule={DIRECTION_RULE}
          value={draft.windDirection}
          error={errors.windDirection}
          onChange={(windDirection) => updateDraft({ windDirection })}
        />
      </FieldRow>
      <WindSpeedDial value={draft.windSpeed} onChange={(windSpeed) => updateDraft({ windSpeed })} />
      <WindDirectionDial />
      <Text variant="caption" tone="muted" className="text-center">
        {t("solver.wind.hint")}
      </Text>
    </>
  );
};

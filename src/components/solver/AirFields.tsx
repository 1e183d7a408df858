import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../hooks";
import { ALTITUDE_RULE, HUMIDITY_RULE, isBlank, TEMPERATURE_RULE } from "../../validation";
import { FieldRow } from "../fields/FieldRow";
import { QuantityField } from "../fields/QuantityField";
import { PressureField } from "./PressureField";

export const AirFields = (): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();

  return (
    <>
      <FieldRow>
        <QuantityField
          label={t("solver.air.temperature")}
          rule={TEMPERATURE_RULE}
          value={draft.temperature}
          error={errors.temperature}
          onChange={(temperature) => updateDraft({ temperature })}
        />
        <QuantityField
          label={t("solver.air.humidity")}
          rule={HUMIDITY_RULE}
          value={draft.humidity}
          error={errors.humidity}
          onChange={(humidity) => updateDraft({ humidity })}
        />
      </FieldRow>
      <QuantityField
        label={t("solver.air.altitude")}
        placeholder={isBlank(draft.pressure.text) ? undefined : t("solver.air.optionalAltitude")}
        rule={ALTITUDE_RULE}
        value={draft.altitude}
        error={errors.altitude}
        onChange={(altitude) => updateDraft({ altitude })}
      />
      <PressureField />
    </>
  );
};

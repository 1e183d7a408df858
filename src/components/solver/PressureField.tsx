import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../hooks";
import { formatQuantity } from "../../units";
import {
  convertSeaLevelPressure,
  findEstimatedPressure,
  findPressureConflict,
  isBlank,
  PRESSURE_RULE,
  type SolverDraft,
} from "../../validation";
import { Button } from "../button/Button";
import { QuantityField } from "../fields/QuantityField";
import { BarometerButton } from "../sensors/BarometerButton";

export const PressureField = (): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();
  const estimatedPressure = findEstimatedPressure(draft);
  const convertedPressure = convertSeaLevelPressure(draft);

  /** An altitude that contradicts the barometer is left over from another site. */
  const saveMeasuredPressure = (pressure: SolverDraft["pressure"]): void => {
    const { altitude } = draft;
    updateDraft({
      pressure,
      knownStationPressure: pressure,
      ...(findPressureConflict({ pressure, altitude }) && { altitude: { ...altitude, text: "" } }),
    });
  };

  return (
    <>
      <QuantityField
        label={t("solver.air.pressure")}
        placeholder={estimatedPressure?.text}
        hint={
          estimatedPressure
            ? t("solver.air.estimatedHint", { pressure: formatQuantity(estimatedPressure) })
            : t("solver.air.typedHint")
        }
        rule={PRESSURE_RULE}
        value={draft.pressure}
        error={errors.pressure}
        onChange={(pressure) => updateDraft({ pressure })}
      />
      <BarometerButton unit={draft.pressure.unit} onRead={saveMeasuredPressure} />
      {convertedPressure && (
        <Button
          variant="subtle"
          label={t("solver.air.convertPressure")}
          onPress={() =>
            updateDraft({ pressure: convertedPressure, knownStationPressure: convertedPressure })
          }
        />
      )}
      {!isBlank(draft.pressure.text) && (
        <Button
          variant="subtle"
          label={t("solver.air.useEstimate")}
          onPress={() => updateDraft({ pressure: { ...draft.pressure, text: "" } })}
        />
      )}
      {findPressureConflict(draft) && (
        <Button
          variant="subtle"
          label={t("solver.air.keepPressure", { pressure: formatQuantity(draft.pressure) })}
          onPress={() => updateDraft({ altitude: { ...draft.altitude, text: "" } })}
        />
      )}
    </>
  );
};

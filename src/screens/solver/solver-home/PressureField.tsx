import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, QuantityField } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatQuantity } from "../../../units";
import {
  convertSeaLevelPressure,
  findEstimatedPressure,
  isBlank,
  PRESSURE_RULE,
} from "../../../validation";

export const PressureField = (): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();
  const [lastConvertedText, setLastConvertedText] = useState<string>();
  const estimatedPressure = findEstimatedPressure(draft);
  const convertedPressure = convertSeaLevelPressure(draft);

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
      {convertedPressure && draft.pressure.text !== lastConvertedText && (
        <Button
          variant="subtle"
          label={t("solver.air.convertPressure")}
          onPress={() => {
            setLastConvertedText(convertedPressure.text);
            updateDraft({ pressure: convertedPressure });
          }}
        />
      )}
      {!isBlank(draft.pressure.text) && (
        <Button
          variant="subtle"
          label={t("solver.air.useEstimate")}
          onPress={() => updateDraft({ pressure: { ...draft.pressure, text: "" } })}
        />
      )}
    </>
  );
};

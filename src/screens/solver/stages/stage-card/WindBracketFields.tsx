import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { decomposeWindBracket, type WindBracket } from "../../../../analytics/solver/stages";
import {
  FieldPair,
  QuantityField,
  StaleConditionPrompt,
  Text,
  WindDirectionDial,
} from "../../../../components";
import { useSolverDraft } from "../../../../hooks";
import { parseQuantityField, WIND_SPEED_RULE, type WindSpeed } from "../../../../validation";

const BOUNDS = ["low", "high"] as const;

type Props = { initialBracket: WindBracket };

/** Edits the solver's wind. While either speed is invalid, the last valid pair stays stored. */
export const WindBracketFields = ({ initialBracket }: Props): ReactElement => {
  const { t } = useTranslation();
  const { updateDraft } = useSolverDraft();
  const [fields, setFields] = useState({ low: initialBracket[0], high: initialBracket[1] });

  const changeSpeed = (bound: keyof typeof fields, speed: WindSpeed): void => {
    const newFields = { ...fields, [bound]: speed };
    setFields(newFields);

    const [low, high] = BOUNDS.map(
      (name) => parseQuantityField(newFields[name], WIND_SPEED_RULE).value,
    );
    if (low && high) updateDraft(decomposeWindBracket([low, high], speed.unit));
  };

  return (
    <>
      <StaleConditionPrompt condition="wind" />
      <FieldPair>
        {BOUNDS.map((bound) => (
          <QuantityField
            key={bound}
            label={t(`solver.stages.wind.${bound}`)}
            rule={WIND_SPEED_RULE}
            value={fields[bound]}
            error={parseQuantityField(fields[bound], WIND_SPEED_RULE).error}
            onChange={(speed) => changeSpeed(bound, speed)}
          />
        ))}
      </FieldPair>
      <WindDirectionDial />
      <Text variant="caption" tone="muted" className="text-center">
        {t("solver.stages.wind.hint")}
      </Text>
    </>
  );
};

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { calculateCrosswindMps } from "../../../ballistics";
import { NumberField, WindClockDial } from "../../../components";
import { formatDecimal, joinSummary } from "../../../units";
import { DIRECTION_RULE, parseDirectionDeg, parseQuantityField } from "../../../validation";
import { getDriftDirection } from "./getDriftDirection";

type Props = { directionDeg: number; onChange: (directionDeg: number) => void };

/** The direction in degrees and on the clock. `onChange` receives only valid directions. */
export const DirectionFields = ({ directionDeg, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState(String(directionDeg));
  const crosswindPercent = Math.abs(calculateCrosswindMps(100, directionDeg));

  const updateText = (newText: string): void => {
    setText(newText);
    const newDirectionDeg = parseDirectionDeg({ text: newText, unit: "°" });
    if (newDirectionDeg !== undefined) onChange(newDirectionDeg);
  };

  return (
    <>
      <NumberField
        label={t("solver.wind.direction")}
        rule={DIRECTION_RULE}
        unit="°"
        value={text}
        hint={joinSummary([
          t(`tools.wind.driftDirections.${getDriftDirection(directionDeg)}`),
          t("tools.wind.crosswindShare", { percent: formatDecimal(crosswindPercent, 0) }),
        ])}
        error={parseQuantityField({ text, unit: "°" }, DIRECTION_RULE).error}
        onChange={updateText}
      />
      <WindClockDial
        directionDeg={directionDeg}
        onChange={(newDirectionDeg) => updateText(String(newDirectionDeg))}
      />
    </>
  );
};

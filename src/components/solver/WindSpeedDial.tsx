import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatQuantity } from "../../units";
import { getRangeInUnit, parseQuantity, WIND_SPEED_RULE, type WindSpeed } from "../../validation";
import { RulerDial } from "../ruler-dial/RulerDial";

type Props = { value: WindSpeed; onChange: (value: WindSpeed) => void };

export const WindSpeedDial = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <RulerDial
      accessibilityLabel={t("solver.wind.dial")}
      valueText={formatQuantity(value)}
      value={parseQuantity(value, WIND_SPEED_RULE).value ?? 0}
      onChange={(speed) => onChange({ text: String(speed), unit: value.unit })}
      minimum={0}
      maximum={Math.floor(getRangeInUnit(WIND_SPEED_RULE, value.unit).maximum)}
      step={1}
      decrementButton={{ icon: Minus, accessibilityLabel: t("solver.wind.decrease") }}
      incrementButton={{ icon: Plus, accessibilityLabel: t("solver.wind.increase") }}
      tone="wind"
      gestureTestId="wind-speed-dial"
    />
  );
};

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QuantityField } from "../../../components";
import { type DisplayUnits, parseDecimal, type Quantity } from "../../../units";
import { getRangeInUnit, isBlank, parseQuantityField, VELOCITY_RULE } from "../../../validation";

type Velocity = Quantity<DisplayUnits["velocity"]>;
type Props = { shotNumber: number; value: Velocity; onChange: (value: Velocity) => void };

/** Whether more digits could still make the text valid, as with the "8" of "801". */
const isBelowMinimum = ({ text, unit }: Velocity): boolean =>
  parseDecimal(text, { minimum: 0, maximum: getRangeInUnit(VELOCITY_RULE, unit).minimum })
    .status === "parsed";

export const VelocityField = ({ shotNumber, value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const isIncomplete = isBlank(value.text) || (isTyping && isBelowMinimum(value));

  return (
    <QuantityField
      label={t("loadDevelopment.shotNumber", { number: shotNumber })}
      accessibilityLabel={t("loadDevelopment.recording.velocityLabel", { number: shotNumber })}
      rule={VELOCITY_RULE}
      value={value}
      error={isIncomplete ? undefined : parseQuantityField(value, VELOCITY_RULE).error}
      onChange={(velocity) => {
        setIsTyping(velocity.unit === value.unit);
        onChange(velocity);
      }}
      onBlur={() => setIsTyping(false)}
    />
  );
};

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QuantityField } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { type ChargeKey, updateShot } from "../../../services/storage";
import { parseDecimal, type Quantity } from "../../../units";
import type { VelocityUnit } from "../../../units/unitSystem";
import { getRangeInUnit, isBlank, parseQuantityField, VELOCITY_RULE } from "../../../validation";

type Velocity = Quantity<VelocityUnit>;
type Props = ChargeKey & Velocity & { shotIndex: number };

/** Whether more digits could still make the text valid, as with the "8" of "801". */
const isBelowMinimum = ({ text, unit }: Velocity): boolean =>
  parseDecimal(text, { minimum: 0, maximum: getRangeInUnit(VELOCITY_RULE, unit).minimum })
    .status === "parsed";

export const VelocityField = ({ shotIndex, text, unit, ...chargeKey }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const [isTyping, setIsTyping] = useState(false);
  const value = { text, unit };
  const isIncomplete = isBlank(text) || (isTyping && isBelowMinimum(value));

  return (
    <QuantityField
      label={t("loadDevelopment.shotNumber", { number: shotIndex + 1 })}
      accessibilityLabel={t("loadDevelopment.recording.velocityLabel", { number: shotIndex + 1 })}
      rule={VELOCITY_RULE}
      value={value}
      error={isIncomplete ? undefined : parseQuantityField(value, VELOCITY_RULE).error}
      onChange={(velocity) => {
        setIsTyping(velocity.unit === unit);
        runWrite((database) => updateShot(database, chargeKey, shotIndex, { velocity }));
      }}
      onBlur={() => setIsTyping(false)}
    />
  );
};

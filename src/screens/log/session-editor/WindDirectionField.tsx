import Clock3 from "lucide-react-native/icons/clock-3";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { FieldWithAction, QuantityField, Sheet, Text, WindClockDial } from "../../../components";
import { formatClockDirection } from "../../../units";
import { DIRECTION_RULE, windDirectionField } from "../../../validation";
import type { SessionSectionProps } from "./sessionSectionProps";

/** Degrees or a clock time, typed or set on the solver's wind clock. */
export const WindDirectionField = ({ form }: SessionSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: "conditions.windDirection",
  });
  const [isClockOpen, setIsClockOpen] = useState(false);
  const direction = windDirectionField.safeParse(field.value).data;
  const directionDeg = Number(direction?.text ?? 0);

  const selectDirection = (newDirectionDeg: number): void =>
    field.onChange({ text: String(newDirectionDeg), unit: "°" });

  const openClock = (): void => {
    Keyboard.dismiss();
    // The clock always shows a direction, and reports only a change from it.
    selectDirection(directionDeg);
    setIsClockOpen(true);
  };

  return (
    <>
      <FieldWithAction
        action={{
          icon: Clock3,
          accessibilityLabel: t("log.sessionEditor.openWindClock"),
          onPress: openClock,
        }}
      >
        <QuantityField
          {...field}
          label={t("solver.wind.direction")}
          rule={DIRECTION_RULE}
          keyboardType="numbers-and-punctuation"
          hint={
            direction
              ? formatClockDirection(directionDeg)
              : t("log.sessionEditor.windDirectionHint")
          }
          error={fieldState.error?.message}
        />
      </FieldWithAction>
      {isClockOpen && (
        <Sheet title={t("solver.wind.direction")} onClose={() => setIsClockOpen(false)}>
          <Text variant="value" tone="wind" className="text-center">
            {formatClockDirection(directionDeg)}
          </Text>
          <WindClockDial directionDeg={directionDeg} onChange={selectDirection} />
          <Text variant="caption" tone="muted" className="text-center">
            {t("solver.wind.hint")}
          </Text>
        </Sheet>
      )}
    </>
  );
};

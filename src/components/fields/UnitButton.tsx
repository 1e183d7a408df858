import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Quantity, Unit } from "../../units";
import { changeQuantityUnit, type QuantityRule } from "../../validation";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

type Props<U extends Unit> = {
  fieldLabel: string;
  rule: QuantityRule<U>;
  value: Quantity<U>;
  onChange: (value: Quantity<U>) => void;
};

/** Converts `value` to the next unit of `rule`. Returning to the typed unit restores the typed text. */
export const UnitButton = <U extends Unit>({
  fieldLabel,
  rule,
  value,
  onChange,
}: Props<U>): ReactElement => {
  const { t } = useTranslation();
  const [conversion, setConversion] = useState<{ source: Quantity<U>; result: Quantity<U> }>();

  const selectNextUnit = (): void => {
    const isUnedited =
      conversion?.result.text === value.text && conversion.result.unit === value.unit;
    const source = isUnedited ? conversion.source : value;
    const nextUnit = rule.units[(rule.units.indexOf(value.unit) + 1) % rule.units.length];
    const result = changeQuantityUnit(source, rule, nextUnit);
    setConversion({ source, result });
    onChange(result);
  };

  return (
    <Pressable
      role="button"
      aria-label={t("common.unitButton", { field: fieldLabel, unit: value.unit })}
      accessibilityHint={t("common.unitButtonHint")}
      hitSlop={{ left: 10, right: 8, top: 2, bottom: 2 }}
      onPress={selectNextUnit}
      className="min-h-11 min-w-[30px] items-end justify-center pl-1 pr-2 active:bg-accent/20"
    >
      <Text variant="caption" tone="muted" className="underline">
        {value.unit}
      </Text>
    </Pressable>
  );
};

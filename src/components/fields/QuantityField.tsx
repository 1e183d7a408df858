import type { ReactElement } from "react";

import type { Quantity, Unit } from "../../units";
import type { QuantityRule } from "../../validation";
import { NumberField } from "./NumberField";
import type { TextFieldProps } from "./TextField";
import { UnitButton } from "./UnitButton";
import { UnitLabel } from "./UnitLabel";
import { useQuantityInput } from "./useQuantityInput";

export type QuantityFieldProps<U extends Unit> = Omit<TextFieldProps, "value" | "onChange"> & {
  rule: QuantityRule<U>;
  value: Quantity<U>;
  onChange: (value: Quantity<U>) => void;
};

export const QuantityField = <U extends Unit>({
  rule,
  value,
  onChange,
  onBlur,
  ...fieldProps
}: QuantityFieldProps<U>): ReactElement => {
  const { changeText, completeEdit, selectNextUnit } = useQuantityInput(rule, value, onChange);

  return (
    <NumberField
      {...fieldProps}
      rule={rule}
      value={value.text}
      onChange={changeText}
      onBlur={() => {
        completeEdit();
        onBlur?.();
      }}
      accessory={
        rule.units.length > 1 ? (
          <UnitButton
            fieldLabel={fieldProps.accessibilityLabel ?? fieldProps.label}
            unit={value.unit}
            onPress={selectNextUnit}
          />
        ) : (
          <UnitLabel unit={value.unit} />
        )
      }
    />
  );
};

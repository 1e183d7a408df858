import type { ReactElement } from "react";

import type { Quantity, Unit } from "../../units";
import type { QuantityRule } from "../../validation";
import { NumberField } from "./NumberField";
import type { TextFieldProps } from "./TextField";
import { UnitButton } from "./UnitButton";
import { UnitLabel } from "./UnitLabel";

export type QuantityFieldProps<U extends Unit> = Omit<TextFieldProps, "value" | "onChange"> & {
  rule: QuantityRule<U>;
  value: Quantity<U>;
  onChange: (value: Quantity<U>) => void;
};

export const QuantityField = <U extends Unit>({
  rule,
  value,
  onChange,
  ...fieldProps
}: QuantityFieldProps<U>): ReactElement => (
  <NumberField
    {...fieldProps}
    rule={rule}
    value={value.text}
    onChange={(text) => onChange({ text, unit: value.unit })}
    accessory={
      rule.units.length > 1 ? (
        <UnitButton
          fieldLabel={fieldProps.accessibilityLabel ?? fieldProps.label}
          rule={rule}
          value={value}
          onChange={onChange}
        />
      ) : (
        <UnitLabel unit={value.unit} />
      )
    }
  />
);

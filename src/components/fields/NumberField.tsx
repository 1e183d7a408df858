import type { ReactElement } from "react";
import { type KeyboardTypeOptions, Platform } from "react-native";

import type { NumberRange } from "../../units";
import type { QuantityRule } from "../../validation";
import { TextField, type TextFieldProps } from "./TextField";
import { UnitLabel } from "./UnitLabel";

type KeyboardRule = Pick<QuantityRule, "minimum" | "notation">;

/** No number pad has ":" or "/", and those of iOS have no minus key. */
const selectKeyboardType = ({ minimum, notation }: KeyboardRule): KeyboardTypeOptions => {
  if (minimum >= 0 && !notation) return "decimal-pad";
  if (Platform.OS === "ios") return "numbers-and-punctuation";
  return notation ? "visible-password" : "numeric";
};

export type NumberFieldProps = TextFieldProps & {
  /** Selects a keyboard with the keys that its values need. */
  rule: NumberRange & KeyboardRule;
  /** A fixed unit. `QuantityField` has a unit that the user can change. */
  unit?: string;
};

export const NumberField = ({ rule, unit, ...fieldProps }: NumberFieldProps): ReactElement => (
  <TextField
    keyboardType={selectKeyboardType(rule)}
    autoCorrect={false}
    selectTextOnFocus
    accessory={unit !== undefined && <UnitLabel unit={unit} />}
    {...fieldProps}
  />
);

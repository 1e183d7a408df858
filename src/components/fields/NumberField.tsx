import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { NumberRange } from "../../units";
import { TextField, type TextFieldProps } from "./TextField";
import { UnitLabel } from "./UnitLabel";

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export type NumberFieldProps = TextFieldProps & {
  /** A negative `minimum` selects a keyboard with a minus key. */
  rule: NumberRange;
  /** A fixed unit. `QuantityField` has a unit that the user can change. */
  unit?: string;
};

export const NumberField = ({ rule, unit, ...fieldProps }: NumberFieldProps): ReactElement => (
  <TextField
    keyboardType={rule.minimum < 0 ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
    autoCorrect={false}
    selectTextOnFocus
    accessory={unit !== undefined && <UnitLabel unit={unit} />}
    {...fieldProps}
  />
);

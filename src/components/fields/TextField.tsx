import { type ReactElement, type ReactNode, useState } from "react";

import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

export type TextFieldProps = FieldFrameProps &
  Pick<
    ThemedTextInputProps,
    | "ref"
    | "placeholder"
    | "keyboardType"
    | "multiline"
    | "autoCapitalize"
    | "autoCorrect"
    | "selectTextOnFocus"
    | "submitBehavior"
    | "onSubmitEditing"
    | "autoFocus"
    | "returnKeyType"
  > & {
    value: string;
    onChange: (text: string) => void;
    onBlur?: () => void;
    /** Defaults to `label`. */
    accessibilityLabel?: string;
    /** Inside the border, after the text. */
    accessory?: ReactNode;
  };

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  onChange,
  onBlur,
  accessibilityLabel = label,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      <ThemedTextInput
        {...inputProps}
        aria-label={accessibilityLabel}
        accessibilityHint={error ?? hint}
        // A font size without a line height: iOS misplaces single-line input text that has one.
        className={`flex-1 py-2.5 pl-0.5 font-mono text-[17px] text-text ${accessory ? "pr-0.5" : "pr-2"} ${inputProps.multiline ? "min-h-28" : ""}`}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      {accessory}
    </FieldFrame>
  );
};

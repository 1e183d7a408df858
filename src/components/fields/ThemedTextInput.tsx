import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useAppTheme } from "../../hooks";
import { MAXIMUM_FONT_SCALE } from "../text/Text";

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export const ThemedTextInput = ({
  className = "",
  ...inputProps
}: ThemedTextInputProps): ReactElement => {
  const { colors, colorScheme } = useAppTheme();

  return (
    <TextInput
      className={`min-w-0 outline-none ${className}`}
      autoComplete="off"
      cursorColor={colors.accent}
      selectionColor={colors.border}
      placeholderTextColor={colors.muted}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      returnKeyType={inputProps.multiline ? "default" : "done"}
      {...inputProps}
    />
  );
};

import { type ReactElement, type Ref, useState } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

import { useAppTheme } from "../../hooks";
import { MAXIMUM_FONT_SCALE } from "../../theme";

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export const ThemedTextInput = ({
  className = "",
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: ThemedTextInputProps): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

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
      // Android selects all again at the next layout, so a later digit would replace the number.
      selectTextOnFocus={selectTextOnFocus && !(isFocused && Platform.OS === "android")}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
};

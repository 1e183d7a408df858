import { vars } from "nativewind";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { AppThemeContext } from "../../hooks";
import { createColorVariables, PALETTES, type ThemeName } from "../../theme";

type Props = { themeName: ThemeName; children: ReactNode };

/** Fills its parent. Colour classes and `useAppTheme` in `children` resolve to `themeName`. */
export const ThemeScope = ({ themeName, children }: Props): ReactElement => {
  const theme = useMemo(
    () =>
      ({
        colors: PALETTES[themeName],
        colorScheme: themeName === "daylight" ? "light" : "dark",
      }) as const,
    [themeName],
  );
  const colorVariables = useMemo(() => vars(createColorVariables(theme.colors)), [theme]);

  return (
    <AppThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </AppThemeContext>
  );
};

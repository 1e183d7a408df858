import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { AppThemeContext, usePreference } from "../hooks";
import { createColorVariables, PALETTES } from "../theme";

type Props = { children: ReactNode };

export const ThemeProvider = ({ children }: Props): ReactElement => {
  const preference = usePreference("theme");
  const systemThemeName = useColorScheme() === "light" ? "daylight" : "phosphor";
  const themeName = preference === "system" ? systemThemeName : preference;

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
      <StatusBar style={theme.colorScheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </AppThemeContext>
  );
};

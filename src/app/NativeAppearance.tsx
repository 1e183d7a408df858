import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import { type ReactElement, useEffect } from "react";

import { useAppTheme } from "../hooks";

type Props = { isFollowingSystem: boolean };

/** Applies the theme to what the platform draws: the system bars, native dialogs and root view. */
export const NativeAppearance = ({ isFollowingSystem }: Props): ReactElement => {
  const { colors, colorScheme } = useAppTheme();

  // An override also replaces the value of `useColorScheme`, so following the system removes it.
  const schemeOverride = isFollowingSystem ? "system" : colorScheme;
  useEffect(() => nativeColorScheme.set(schemeOverride), [schemeOverride]);

  useEffect(() => {
    // Android rejects while the app has no activity, and so no root view to colour.
    setBackgroundColorAsync(colors.background).catch(() => undefined);
  }, [colors.background]);

  const iconStyle = colorScheme === "dark" ? "light" : "dark";
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
};

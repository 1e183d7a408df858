import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ThemeScope } from "../components";
import { usePreference } from "../hooks";
import { NativeAppearance } from "./NativeAppearance";
import { Scanlines } from "./Scanlines";

type Props = { children: ReactNode };

export const ThemeProvider = ({ children }: Props): ReactElement => {
  const preference = usePreference("theme");
  const hasScanlines = usePreference("hasScanlines");
  const systemThemeName = useColorScheme() === "light" ? "daylight" : "phosphor";

  return (
    <ThemeScope themeName={preference === "system" ? systemThemeName : preference}>
      <NativeAppearance isFollowingSystem={preference === "system"} />
      {children}
      {hasScanlines && <Scanlines />}
    </ThemeScope>
  );
};

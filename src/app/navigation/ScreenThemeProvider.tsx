import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";

import { AppThemeContext, useAppTheme } from "../../hooks";

type Props = { children: ReactNode };

/** A screen without the focus redraws its icons and charts after the first frame of a new theme. */
export const ScreenThemeProvider = ({ children }: Props): ReactElement => {
  const theme = useAppTheme();
  const deferredTheme = useDeferredValue(theme);
  const isFocused = useIsFocused();

  return <AppThemeContext value={isFocused ? theme : deferredTheme}>{children}</AppThemeContext>;
};

import { createContext } from "react";

import type { Palette } from "../theme";
import { useRequiredContext } from "./useRequiredContext";

type AppTheme = { colors: Palette; colorScheme: "light" | "dark" };

export const AppThemeContext = createContext<AppTheme | undefined>(undefined);

/** For props that take a colour value, such as those of SVG. Views and text use colour classes. */
export const useAppTheme = (): AppTheme => useRequiredContext(AppThemeContext, "AppThemeContext");

import { ConvertersScreen } from "../../screens/tools/converters/ConvertersScreen";
import { ToolsMenuScreen } from "../../screens/tools/tools-menu/ToolsMenuScreen";
import { WindEffectScreen } from "../../screens/tools/wind-effect/WindEffectScreen";
import type { ToolsRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const TOOLS_SCREENS: ScreenTable<ToolsRoutes> = {
  ToolsMenu: { getComponent: () => ToolsMenuScreen },
  WindEffect: { getComponent: () => WindEffectScreen },
  Converters: { getComponent: () => ConvertersScreen },
};

import { ToolsMenuScreen } from "../../screens/tools/tools-menu/ToolsMenuScreen";
import type { ToolsRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const TOOLS_SCREENS: ScreenTable<ToolsRoutes> = {
  ToolsMenu: { component: ToolsMenuScreen },
};

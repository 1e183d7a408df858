import type { StackRoutes } from "../../types";
import { LOAD_DEVELOPMENT_SCREENS } from "./loadDevelopmentScreens";
import { LOG_SCREENS } from "./logScreens";
import { MORE_SCREENS } from "./moreScreens";
import { PHOTO_MEASUREMENT_SCREENS } from "./photoMeasurementScreens";
import type { ScreenTable } from "./screenTable";
import { SOLVER_SCREENS } from "./solverScreens";
import { SOLVER_TOOLS_SCREENS } from "./solverToolsScreens";
import { BACKUP_SCREENS } from "./backupScreens";
import { TOOLS_SCREENS } from "./toolsScreens";

export const ALL_SCREENS: ScreenTable<StackRoutes> = {
  ...SOLVER_SCREENS,
  ...LOAD_DEVELOPMENT_SCREENS,
  ...LOG_SCREENS,
  ...PHOTO_MEASUREMENT_SCREENS,
  ...TOOLS_SCREENS,
  ...SOLVER_TOOLS_SCREENS,
  ...BACKUP_SCREENS,
  ...MORE_SCREENS,
};

import type { StackRoutes } from "../../types";
import { BARREL_SCREENS } from "./barrelScreens";
import { LOAD_DEVELOPMENT_SCREENS } from "./loadDevelopmentScreens";
import { LOG_SCREENS } from "./logScreens";
import { MORE_SCREENS } from "./moreScreens";
import { RIFLE_DOCUMENT_SCREENS } from "./rifleDocumentScreens";
import { SCORE_BOOK_SCREENS } from "./scoreBookScreens";
import type { ScreenTable } from "./screenTable";
import { SOLVER_SCREENS } from "./solverScreens";
import { STAGE_SCREENS } from "./stageScreens";
import { TOOLS_SCREENS } from "./toolsScreens";

export const ALL_SCREENS: ScreenTable<StackRoutes> = {
  ...SOLVER_SCREENS,
  ...BARREL_SCREENS,
  ...RIFLE_DOCUMENT_SCREENS,
  ...STAGE_SCREENS,
  ...LOAD_DEVELOPMENT_SCREENS,
  ...LOG_SCREENS,
  ...SCORE_BOOK_SCREENS,
  ...TOOLS_SCREENS,
  ...MORE_SCREENS,
};

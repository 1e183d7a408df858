import { StageCardScreen } from "../../screens/solver/stages/stage-card/StageCardScreen";
import { StageEditorScreen } from "../../screens/solver/stages/stage-editor/StageEditorScreen";
import { StageListScreen } from "../../screens/solver/stages/stage-list/StageListScreen";
import type { StageRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const STAGE_SCREENS: ScreenTable<StageRoutes> = {
  StageList: { getComponent: () => StageListScreen },
  StageCard: { getComponent: () => StageCardScreen },
  StageEditor: { getComponent: () => StageEditorScreen, hidesTabBar: true },
};

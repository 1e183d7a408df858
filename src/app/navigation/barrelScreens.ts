import { BarrelDetailScreen } from "../../screens/rifles/barrels/barrel-detail/BarrelDetailScreen";
import { BarrelEditorScreen } from "../../screens/rifles/barrels/barrel-editor/BarrelEditorScreen";
import { CleaningEditorScreen } from "../../screens/rifles/barrels/cleaning-editor/CleaningEditorScreen";
import type { BarrelRoutes } from "../../types/routes/barrels";
import type { ScreenTable } from "./screenTable";

export const BARREL_SCREENS: ScreenTable<BarrelRoutes> = {
  BarrelDetail: { getComponent: () => BarrelDetailScreen },
  BarrelEditor: { getComponent: () => BarrelEditorScreen, hidesTabBar: true },
  CleaningEditor: { getComponent: () => CleaningEditorScreen, hidesTabBar: true },
};

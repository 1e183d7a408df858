import { StringDetailScreen } from "../../screens/load-development/velocity-strings/string-detail/StringDetailScreen";
import { VelocityStringEditorScreen } from "../../screens/load-development/velocity-strings/string-editor/VelocityStringEditorScreen";
import { StringImportScreen } from "../../screens/load-development/velocity-strings/string-import/StringImportScreen";
import type { VelocityStringRoutes } from "../../types/routes/velocityStrings";
import type { ScreenTable } from "./screenTable";

export const VELOCITY_STRING_SCREENS: ScreenTable<VelocityStringRoutes> = {
  VelocityString: { getComponent: () => StringDetailScreen },
  VelocityStringEditor: { getComponent: () => VelocityStringEditorScreen, hidesTabBar: true },
  VelocityStringImport: { getComponent: () => StringImportScreen, hidesTabBar: true },
};

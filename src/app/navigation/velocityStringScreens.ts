import { StringDetailScreen } from "../../screens/velocity-strings/string-detail/StringDetailScreen";
import { StringEditorScreen } from "../../screens/velocity-strings/string-editor/StringEditorScreen";
import { StringImportScreen } from "../../screens/velocity-strings/string-import/StringImportScreen";
import type { VelocityStringRoutes } from "../../types/routes/velocityStrings";
import type { ScreenTable } from "./screenTable";

export const VELOCITY_STRING_SCREENS: ScreenTable<VelocityStringRoutes> = {
  VelocityString: { getComponent: () => StringDetailScreen },
  VelocityStringEditor: { getComponent: () => StringEditorScreen, hidesTabBar: true },
  VelocityStringImport: { getComponent: () => StringImportScreen, hidesTabBar: true },
};

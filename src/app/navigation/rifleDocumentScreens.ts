import { BoxLabelScreen } from "../../screens/rifles/box-label/BoxLabelScreen";
import { RifleImportScreen } from "../../screens/rifles/rifle-import/RifleImportScreen";
import { RifleShareScreen } from "../../screens/rifles/rifle-share/RifleShareScreen";
import type { RifleDocumentRoutes } from "../../types/routes/rifleDocuments";
import type { ScreenTable } from "./screenTable";

export const RIFLE_DOCUMENT_SCREENS: ScreenTable<RifleDocumentRoutes> = {
  BoxLabel: { getComponent: () => BoxLabelScreen },
  RifleShare: { getComponent: () => RifleShareScreen },
  RifleImport: { getComponent: () => RifleImportScreen, hidesTabBar: true },
};

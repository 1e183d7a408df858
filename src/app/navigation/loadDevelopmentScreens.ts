import { LoadTestListScreen } from "../../screens/load-development/load-test-list/LoadTestListScreen";
import { PhotoViewerScreen } from "../../screens/load-development/photo-viewer/PhotoViewerScreen";
import type { LoadDevelopmentRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const LOAD_DEVELOPMENT_SCREENS: ScreenTable<LoadDevelopmentRoutes> = {
  LoadTestList: { component: LoadTestListScreen },
  PhotoViewer: { component: PhotoViewerScreen, hidesTabBar: true },
};

import { ChronographImportScreen } from "../../screens/load-development/chronograph-import/ChronographImportScreen";
import { CorrectDetailsScreen } from "../../screens/load-development/correct-details/CorrectDetailsScreen";
import { CorrectShotsScreen } from "../../screens/load-development/correct-shots/CorrectShotsScreen";
import { LoadTestDetailScreen } from "../../screens/load-development/load-test-detail/LoadTestDetailScreen";
import { LoadTestListScreen } from "../../screens/load-development/load-test-list/LoadTestListScreen";
import { PhotoViewerScreen } from "../../screens/load-development/photo-viewer/PhotoViewerScreen";
import { PlannerScreen } from "../../screens/load-development/planner/PlannerScreen";
import { RecordingScreen } from "../../screens/load-development/recording/RecordingScreen";
import type { LoadDevelopmentRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const LOAD_DEVELOPMENT_SCREENS: ScreenTable<LoadDevelopmentRoutes> = {
  LoadTestList: { component: LoadTestListScreen },
  LoadTestPlanner: { component: PlannerScreen, hidesTabBar: true },
  LoadTestDetail: { component: LoadTestDetailScreen },
  LoadTestRecording: { component: RecordingScreen, hidesTabBar: true },
  CorrectDetails: { component: CorrectDetailsScreen, hidesTabBar: true },
  CorrectShots: { component: CorrectShotsScreen, hidesTabBar: true },
  ChronographImport: { component: ChronographImportScreen, hidesTabBar: true },
  PhotoViewer: { component: PhotoViewerScreen, hidesTabBar: true },
};

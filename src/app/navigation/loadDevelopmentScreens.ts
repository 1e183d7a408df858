import { ChronographImportScreen } from "../../screens/load-development/chronograph-import/ChronographImportScreen";
import { CorrectDetailsScreen } from "../../screens/load-development/correct-details/CorrectDetailsScreen";
import { CorrectShotsScreen } from "../../screens/load-development/correct-shots/CorrectShotsScreen";
import { GroupPictureScreen } from "../../screens/load-development/group-picture/GroupPictureScreen";
import { LoadTestDetailScreen } from "../../screens/load-development/load-test-detail/LoadTestDetailScreen";
import { LoadTestListScreen } from "../../screens/load-development/load-test-list/LoadTestListScreen";
import { MeasureChargesScreen } from "../../screens/load-development/measure-charges/MeasureChargesScreen";
import { PhotoViewerScreen } from "../../screens/load-development/photo-viewer/PhotoViewerScreen";
import { PlannerScreen } from "../../screens/load-development/planner/PlannerScreen";
import { RecordingScreen } from "../../screens/load-development/recording/RecordingScreen";
import type { LoadDevelopmentRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";
import { VELOCITY_STRING_SCREENS } from "./velocityStringScreens";

export const LOAD_DEVELOPMENT_SCREENS: ScreenTable<LoadDevelopmentRoutes> = {
  ...VELOCITY_STRING_SCREENS,
  LoadTestList: { getComponent: () => LoadTestListScreen },
  LoadTestPlanner: { getComponent: () => PlannerScreen, hidesTabBar: true },
  LoadTestDetail: { getComponent: () => LoadTestDetailScreen },
  LoadTestRecording: { getComponent: () => RecordingScreen, hidesTabBar: true },
  CorrectDetails: { getComponent: () => CorrectDetailsScreen, hidesTabBar: true },
  CorrectShots: { getComponent: () => CorrectShotsScreen, hidesTabBar: true },
  ChronographImport: { getComponent: () => ChronographImportScreen, hidesTabBar: true },
  PhotoViewer: { getComponent: () => PhotoViewerScreen, hidesTabBar: true },
  GroupPicture: { getComponent: () => GroupPictureScreen, hidesTabBar: true },
  MeasureCharges: { getComponent: () => MeasureChargesScreen, hidesTabBar: true },
};

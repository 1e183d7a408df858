import { DropTableScreen } from "../../screens/solver/drop-table/DropTableScreen";
import { LoadDetailScreen } from "../../screens/solver/load-detail/LoadDetailScreen";
import { LoadEditorScreen } from "../../screens/solver/load-editor/LoadEditorScreen";
import { RifleDetailScreen } from "../../screens/solver/rifle-detail/RifleDetailScreen";
import { RifleEditorScreen } from "../../screens/solver/rifle-editor/RifleEditorScreen";
import { RifleListScreen } from "../../screens/solver/rifle-list/RifleListScreen";
import { SolverHomeScreen } from "../../screens/solver/solver-home/SolverHomeScreen";
import { TrajectoryChartScreen } from "../../screens/solver/trajectory-chart/TrajectoryChartScreen";
import type { SolverRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const SOLVER_SCREENS: ScreenTable<SolverRoutes> = {
  SolverHome: { component: SolverHomeScreen },
  DropTable: { component: DropTableScreen },
  TrajectoryChart: { component: TrajectoryChartScreen },
  RifleList: { component: RifleListScreen },
  RifleDetail: { component: RifleDetailScreen },
  RifleEditor: { component: RifleEditorScreen, hidesTabBar: true },
  LoadDetail: { component: LoadDetailScreen },
  LoadEditor: { component: LoadEditorScreen, hidesTabBar: true },
};

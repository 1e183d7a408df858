import { DropTableScreen } from "../../screens/solver/drop-table/DropTableScreen";
import { BoxBcScreen } from "../../screens/rifles/box-bc/BoxBcScreen";
import { LoadDetailScreen } from "../../screens/rifles/load-detail/LoadDetailScreen";
import { LoadEditorScreen } from "../../screens/rifles/load-editor/LoadEditorScreen";
import { OffsetEditorScreen } from "../../screens/rifles/offset-editor/OffsetEditorScreen";
import { ProjectileLibraryScreen } from "../../screens/rifles/projectile-library/ProjectileLibraryScreen";
import { RifleDetailScreen } from "../../screens/rifles/rifle-detail/RifleDetailScreen";
import { RifleEditorScreen } from "../../screens/rifles/rifle-editor/RifleEditorScreen";
import { RifleListScreen } from "../../screens/rifles/rifle-list/RifleListScreen";
import { HitChanceScreen } from "../../screens/solver/hit-chance/HitChanceScreen";
import { HuntingRangeScreen } from "../../screens/solver/hunting-range/HuntingRangeScreen";
import { MeasureSightInScreen } from "../../screens/solver/measure-sight-in/MeasureSightInScreen";
import { OptionalCorrectionsScreen } from "../../screens/solver/optional-corrections/OptionalCorrectionsScreen";
import { RangeCardScreen } from "../../screens/solver/range-card/RangeCardScreen";
import { ReticleScreen } from "../../screens/solver/reticle/ReticleScreen";
import { ShotDetailsScreen } from "../../screens/solver/shot-details/ShotDetailsScreen";
import { SightInScreen } from "../../screens/solver/sight-in/SightInScreen";
import { SolverHomeScreen } from "../../screens/solver/solver-home/SolverHomeScreen";
import { TargetSimulationScreen } from "../../screens/solver/target-simulation/TargetSimulationScreen";
import { TrajectoryChartScreen } from "../../screens/solver/trajectory-chart/TrajectoryChartScreen";
import { TruingScreen } from "../../screens/solver/truing/TruingScreen";
import type { SolverRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const SOLVER_SCREENS: ScreenTable<SolverRoutes> = {
  SolverHome: { getComponent: () => SolverHomeScreen },
  DropTable: { getComponent: () => DropTableScreen },
  TrajectoryChart: { getComponent: () => TrajectoryChartScreen },
  RifleList: { getComponent: () => RifleListScreen },
  RifleDetail: { getComponent: () => RifleDetailScreen },
  RifleEditor: { getComponent: () => RifleEditorScreen, hidesTabBar: true },
  LoadDetail: { getComponent: () => LoadDetailScreen },
  LoadEditor: { getComponent: () => LoadEditorScreen, hidesTabBar: true },
  ProjectileLibrary: { getComponent: () => ProjectileLibraryScreen, hidesTabBar: true },
  BoxBc: { getComponent: () => BoxBcScreen, hidesTabBar: true },
  TargetSimulation: { getComponent: () => TargetSimulationScreen },
  ShotDetails: { getComponent: () => ShotDetailsScreen },
  OptionalCorrections: { getComponent: () => OptionalCorrectionsScreen },
  Truing: { getComponent: () => TruingScreen, hidesTabBar: true },
  OffsetEditor: { getComponent: () => OffsetEditorScreen, hidesTabBar: true },
  SightIn: { getComponent: () => SightInScreen, hidesTabBar: true },
  MeasureSightIn: { getComponent: () => MeasureSightInScreen, hidesTabBar: true },
  Reticle: { getComponent: () => ReticleScreen },
  HitChance: { getComponent: () => HitChanceScreen },
  HuntingRange: { getComponent: () => HuntingRangeScreen },
  RangeCard: { getComponent: () => RangeCardScreen },
};

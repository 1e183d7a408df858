import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { BarrelRoutes } from "./routes/barrels";
import type { LoadDevelopmentRoutes } from "./routes/loadDevelopment";
import type { LogRoutes } from "./routes/log";
import type { MoreRoutes } from "./routes/more";
import type { RifleDocumentRoutes } from "./routes/rifleDocuments";
import type { ScoreBookRoutes } from "./routes/scoreBook";
import type { SolverRoutes } from "./routes/solver";
import type { StageRoutes } from "./routes/stages";
import type { ToolsRoutes } from "./routes/tools";

/** The stack of every tab has every route, so that following a link never changes the tab. */
export type StackRoutes = SolverRoutes &
  BarrelRoutes &
  RifleDocumentRoutes &
  StageRoutes &
  LoadDevelopmentRoutes &
  LogRoutes &
  ScoreBookRoutes &
  ToolsRoutes &
  MoreRoutes;
export type RouteName = keyof StackRoutes;

export type TabName = "SolverTab" | "LoadDevelopmentTab" | "LogTab" | "ToolsTab" | "MoreTab";
export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackRoutes>,
  BottomTabNavigationProp<TabRoutes>
>;

export type ScreenProps<Name extends RouteName> = { route: RouteProp<StackRoutes, Name> };

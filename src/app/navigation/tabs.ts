import type { LucideIcon } from "lucide-react-native";
import Crosshair from "lucide-react-native/icons/crosshair";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Menu from "lucide-react-native/icons/menu";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Wrench from "lucide-react-native/icons/wrench";

import type { RouteName, TabName } from "../../types";

type TabDefinition = { name: TabName; icon: LucideIcon; initialRouteName: RouteName };

export const TABS: readonly TabDefinition[] = [
  { name: "SolverTab", icon: Crosshair, initialRouteName: "SolverHome" },
  { name: "LoadDevelopmentTab", icon: FlaskConical, initialRouteName: "LoadTestList" },
  { name: "LogTab", icon: NotebookPen, initialRouteName: "LogHome" },
  { name: "ToolsTab", icon: Wrench, initialRouteName: "ToolsMenu" },
  { name: "MoreTab", icon: Menu, initialRouteName: "MoreMenu" },
];

import ChartLine from "lucide-react-native/icons/chart-line";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Table from "lucide-react-native/icons/table";
import Target from "lucide-react-native/icons/target";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sheet, SolverToolList } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { ToolBarButton } from "./ToolBarButton";

const SHORTCUTS = [
  { labelKey: "solver.table.button", routeName: "DropTable", icon: Table },
  { labelKey: "solver.chart.button", routeName: "TrajectoryChart", icon: ChartLine },
  { labelKey: "tools.target.title", routeName: "TargetSimulation", icon: Target },
  { labelKey: "solver.stages.title", routeName: "StageList", icon: ListOrdered },
] as const;

/** Shortcuts to the most used screens, then "All", which opens a sheet with the solver's tools. */
export const ToolBar = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row gap-px border-2 border-border bg-border">
      {SHORTCUTS.map(({ labelKey, routeName, icon }) => (
        <ToolBarButton
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      <ToolBarButton
        icon={LayoutGrid}
        label={t("solver.tools.button")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("solver.tools.title")} onClose={() => setIsSheetOpen(false)}>
          <SolverToolList
            onSelect={(routeName) => {
              navigation.navigate(routeName);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
};

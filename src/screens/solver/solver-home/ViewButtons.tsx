import ChartLine from "lucide-react-native/icons/chart-line";
import Table from "lucide-react-native/icons/table";
import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const ViewButtons = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon={Table}
        label={t("solver.table.button")}
        onPress={() => navigation.navigate("DropTable")}
      />
      <Button
        className="grow"
        icon={ChartLine}
        label={t("solver.chart.button")}
        onPress={() => navigation.navigate("TrajectoryChart")}
      />
      <Button
        className="grow"
        icon={Target}
        label={t("tools.target.title")}
        onPress={() => navigation.navigate("TargetSimulation")}
      />
    </View>
  );
};

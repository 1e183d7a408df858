import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, SolutionContext, SolverSetupGate } from "../../../components";
import { formatQuantity } from "../../../units";
import { TrajectoryCharts } from "./TrajectoryCharts";

export const TrajectoryChartScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("solver.chart.title")} helpArticleId="trajectoryChart">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <SolutionContext setup={setup} />
          <TrajectoryCharts key={formatQuantity(setup.input.distance)} setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

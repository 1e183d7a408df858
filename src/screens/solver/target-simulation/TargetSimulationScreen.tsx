import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView, Screen, SolverSetupGate } from "../../../components";
import { type SolverSetup, useAppNavigation, useFlightLimits, useTargetRow } from "../../../hooks";
import { formatDistance, formatQuantity } from "../../../units";
import { TargetSimulation } from "./TargetSimulation";

type Props = { setup: SolverSetup };

const OutOfReachView = ({ setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { distance } = setup.input;
  const reach = formatDistance(useFlightLimits(setup).reachM, distance.unit);

  return (
    <EmptyView
      icon={TriangleAlert}
      title={t("solver.noSolution")}
      message={t("solver.outOfReach", { distance: formatQuantity(distance), reach })}
      action={{
        label: t("solver.openSolver"),
        onPress: () => navigation.navigate("SolverTab", { screen: "SolverHome", pop: true }),
      }}
    />
  );
};

const TargetRowGate = ({ setup }: Props): ReactElement => {
  const row = useTargetRow(setup);
  return row ? <TargetSimulation setup={setup} row={row} /> : <OutOfReachView setup={setup} />;
};

export const TargetSimulationScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("tools.target.title")} helpArticleId="targetSimulation">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <TargetRowGate key={setup.profile.rifle.id} setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

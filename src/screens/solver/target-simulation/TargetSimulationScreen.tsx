import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { findNearestFace } from "../../../analytics";
import { CorrectionNotices, EmptyView, Screen, SolverSetupGate } from "../../../components";
import { type SolverSetup, useAppNavigation, useFlightLimits, useTargetRow } from "../../../hooks";
import { formatDistance, formatQuantity } from "../../../units";
import { FaceCard } from "./FaceCard";
import type { FaceSelection } from "./FaceSheet";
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

const TargetContent = ({ setup }: Props): ReactElement => {
  const row = useTargetRow(setup);
  const [selection, setSelection] = useState<FaceSelection>({ discipline: "targetRifle" });
  if (!row) return <OutOfReachView setup={setup} />;

  const { profile, input } = setup;
  const face = findNearestFace(selection.discipline, selection.distanceM ?? row.distanceM);
  // The dial belongs to one scope and the aim to one frame, so a change of either resets them.
  const simulationKey = `${profile.rifle.id} ${formatQuantity(face.distance)}`;

  return (
    <>
      <FaceCard input={input} face={face} selection={selection} onChange={setSelection} />
      <TargetSimulation key={simulationKey} profile={profile} row={row} face={face} />
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </>
  );
};

export const TargetSimulationScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("tools.target.title")} helpArticleId="targetSimulation">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <TargetContent setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findNearestFace } from "../../../analytics";
import {
  CorrectionNotices,
  OutOfReachView,
  Screen,
  SolutionChips,
  SolverSetupGate,
} from "../../../components";
import { type SolverSetup, useTargetRow } from "../../../hooks";
import { formatQuantity } from "../../../units";
import { FaceCard } from "./FaceCard";
import { TargetSimulation } from "./TargetSimulation";
import { useFaceSelection } from "./useFaceSelection";
import { WindButton } from "./WindButton";

type Props = { setup: SolverSetup };

const TargetContent = ({ setup }: Props): ReactElement => {
  const row = useTargetRow(setup);
  const [selection, selectFace] = useFaceSelection();
  if (!row) return <OutOfReachView setup={setup} />;

  const { profile, input } = setup;
  const face = findNearestFace(selection.discipline, selection.distanceM ?? row.distanceM);
  // The dial belongs to one scope and the aim to one frame, so a change of either resets them.
  const simulationKey = `${profile.rifle.id} ${formatQuantity(face.distance)}`;

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FaceCard input={input} face={face} selection={selection} onChange={selectFace} />
        </View>
        <WindButton input={input} />
      </View>
      <SolutionChips setup={setup} />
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

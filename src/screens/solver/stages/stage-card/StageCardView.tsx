import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { createWindBracket, solveStage } from "../../../../analytics/solver/stages";
import {
  CorrectionNotices,
  PrimaryAction,
  ProfileCard,
  Screen,
  type ScreenHeaderProps,
  SegmentedControl,
  SolutionChips,
} from "../../../../components";
import {
  type SolverSetup,
  useIsCompactLayout,
  useKeepScreenAwake,
  useSolverDraft,
} from "../../../../hooks";
import { createStageCard } from "../../../../services/reports/stages";
import { LEVEL_SHOT_ANGLE, type Stage } from "../../../../validation";
import { ArmCardButton } from "./ArmCardButton";
import { StageActions } from "./StageActions";
import { StageHeading } from "./StageHeading";
import { StageTable } from "./StageTable";
import { WindBracketCard } from "./WindBracketCard";

type Props = {
  stage: Stage;
  setup: SolverSetup;
  headerProps: ScreenHeaderProps;
  onEdit: () => void;
  onEditAir: () => void;
};

export const StageCardView = ({
  stage,
  setup,
  headerProps,
  onEdit,
  onEditAir,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { windMarginMps } = useSolverDraft().draft;
  const [mode, setMode] = useState<"dial" | "hold">("dial");
  const [pressedIndex, setPressedIndex] = useState(0);
  useKeepScreenAwake();

  // The React Compiler would solve the stage again for each tap on a row.
  const { windBracket, solutions } = useMemo(() => {
    const bracket = createWindBracket(setup.input.windSpeed, windMarginMps);
    return { windBracket: bracket, solutions: solveStage(setup, stage.targets, bracket) };
  }, [setup, stage.targets, windMarginMps]);
  // It is -1 if no target is within reach.
  const selectedIndex = solutions[pressedIndex] ? pressedIndex : solutions.findIndex(Boolean);
  const canHold = solutions.filter(Boolean).length > 1;
  const card = createStageCard({
    rifle: setup.profile.rifle,
    targets: stage.targets,
    solutions,
    windBracket,
    dialledIndex: canHold && mode === "hold" ? selectedIndex : undefined,
  });
  // Each target has its own shot angle, so the chips and the print must not name the solver's.
  const levelSetup = { ...setup, input: { ...setup.input, shotAngle: LEVEL_SHOT_ANGLE } };

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <ArmCardButton stage={stage} card={card} setup={levelSetup} />
          <PrimaryAction
            icon={Pencil}
            label={t(isCompact ? "solver.stages.card.shortEdit" : "solver.stages.card.edit")}
            accessibilityLabel={t("solver.stages.card.edit")}
            onPress={onEdit}
          />
        </>
      }
    >
      <StageHeading name={stage.name} air={setup.input} onEditAir={onEditAir} />
      <ProfileCard profile={setup.profile} />
      <WindBracketCard
        bracket={windBracket}
        directionDeg={setup.trajectoryInput.windDirectionDeg}
      />
      <SolutionChips setup={levelSetup} />
      <StageTable card={card} selectedIndex={selectedIndex} onSelect={setPressedIndex} />
      {canHold && (
        <SegmentedControl
          variant="tinted"
          accessibilityLabel={t("solver.stages.card.mode")}
          options={[
            { value: "dial", label: t("solver.stages.card.dialEach") },
            {
              value: "hold",
              label: t("solver.stages.card.holdFrom", { number: selectedIndex + 1 }),
            },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
      <StageActions stage={stage} />
    </Screen>
  );
};

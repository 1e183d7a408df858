import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCorrections } from "../../../analytics";
import { Card, CorrectionNotices, Readout, ReadoutRow, SolutionChips } from "../../../components";
import {
  type SolverSetup,
  useDisplayUnits,
  useIsCompactLayout,
  useTargetRow,
} from "../../../hooks";
import {
  type Correction,
  formatDecimal,
  formatEnergy,
  formatScopeAngle,
  formatTurretTurns,
  formatVelocityFigure,
} from "../../../units";
import { CorrectionReadout } from "./CorrectionReadout";
import { OutOfReachCard } from "./OutOfReachCard";

const countAngleCharacters = (correction: Correction): number =>
  formatScopeAngle(correction).magnitudeText.length;

type Props = { setup: SolverSetup };

export const SolutionCard = ({ setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const isCompact = useIsCompactLayout();
  const row = useTargetRow(setup);
  if (!row) return <OutOfReachCard setup={setup} />;

  const { rifle } = setup.profile;
  const { elevation, windage } = calculateCorrections(row, rifle);
  const characterCount = Math.max(countAngleCharacters(elevation), countAngleCharacters(windage));

  return (
    <Card tone="accent" className="min-h-[226px] gap-2">
      <View className="flex-row gap-2">
        <CorrectionReadout
          axis="elevation"
          correction={elevation}
          characterCount={characterCount}
          turnsText={formatTurretTurns(elevation, rifle.travelPerTurn)}
        />
        <CorrectionReadout axis="windage" correction={windage} characterCount={characterCount} />
      </View>
      <SolutionChips setup={setup} />
      <View className="h-px bg-border" />
      <ReadoutRow>
        <Readout
          label={t("solver.velocity")}
          value={formatVelocityFigure(row.velocityMps, units.velocity)}
          unit={units.velocity}
        />
        <Readout
          label={t("solver.energy")}
          value={formatEnergy(row.energyJ, units.energy)}
          unit={units.energy}
        />
        <Readout
          label={t(isCompact ? "solver.shortFlightTime" : "solver.flightTime")}
          value={formatDecimal(row.timeOfFlightS, 2)}
          unit={t("solver.seconds")}
        />
      </ReadoutRow>
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </Card>
  );
};

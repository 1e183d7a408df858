import Orbit from "lucide-react-native/icons/orbit";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { calculateCorrections, listCorrectionParts } from "../../../analytics";
import { calculateStabilityFactor, type TrajectoryRow } from "../../../ballistics";
import {
  Button,
  CorrectionNotices,
  CorrectionUnitControl,
  MissingSpinCard,
  OutOfReachView,
  Screen,
  SectionHeader,
  SolutionContext,
  SolverSetupGate,
  StabilityGauge,
} from "../../../components";
import {
  type SolverSetup,
  useAppNavigation,
  useCorrectionSettings,
  useCorrectionUnit,
  useTargetRow,
} from "../../../hooks";
import { describeRowTurns } from "../../../services/reports";
import { CORRECTION_AXES } from "../../../units";
import { CorrectionPartsCard } from "./CorrectionPartsCard";
import { FlightSection } from "./FlightSection";

const CorrectionBreakdown = ({
  setup,
  row,
}: {
  setup: SolverSetup;
  row: TrajectoryRow;
}): ReactElement => {
  const { profile, input, trajectoryInput, boreAngleRad } = setup;
  const [unit, setUnit] = useCorrectionUnit(profile.rifle);
  const settings = useCorrectionSettings();
  const parts = useMemo(
    () => listCorrectionParts(trajectoryInput, boreAngleRad, row.distanceM, settings),
    [trajectoryInput, boreAngleRad, row.distanceM, settings],
  );
  const totals = calculateCorrections(row, profile.rifle);

  return (
    <>
      <CorrectionUnitControl value={unit} onChange={setUnit} />
      {CORRECTION_AXES.map((axis) => (
        <CorrectionPartsCard
          key={axis}
          axis={axis}
          distance={input.distance}
          total={totals[axis]}
          turnsText={axis === "elevation" ? describeRowTurns(row, profile.rifle) : undefined}
          parts={parts.filter((part) => part.axis === axis)}
          unit={unit}
        />
      ))}
    </>
  );
};

const ShotDetails = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const row = useTargetRow(setup);
  if (!row) return <OutOfReachView setup={setup} />;

  const { trajectoryInput } = setup;
  return (
    <>
      <CorrectionBreakdown setup={setup} row={row} />
      <CorrectionNotices trajectoryInput={trajectoryInput} />
      <Button
        variant="subtle"
        icon={Orbit}
        label={t("solver.shotDetails.chooseCorrections")}
        onPress={() => navigation.navigate("OptionalCorrections")}
      />
      <FlightSection setup={setup} row={row} />

      <SectionHeader
        title={t("rifles.stability.title")}
        detail={t("rifles.stability.inSolverAir")}
      />
      {trajectoryInput.spin ? (
        <StabilityGauge
          stabilityFactor={calculateStabilityFactor(trajectoryInput.spin, trajectoryInput)}
        />
      ) : (
        <MissingSpinCard profile={setup.profile} />
      )}
    </>
  );
};

export const ShotDetailsScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("solver.shotDetails.title")} helpArticleId="shotDetails">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <SolutionContext setup={setup} />
          <ShotDetails setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

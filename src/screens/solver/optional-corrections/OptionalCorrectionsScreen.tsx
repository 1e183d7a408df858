import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  MissingSpinCard,
  Screen,
  SectionHeader,
  SolutionSummary,
  SolverSetupGate,
  SwitchRow,
  Text,
} from "../../../components";
import { type SolverSetup, useCorrectionSettings, useSolverToolsUpdate } from "../../../hooks";
import { formatQuantity } from "../../../units";
import type { CorrectionSettings, OptionalCorrection } from "../../../validation";
import { CoriolisFields } from "./CoriolisFields";
import { PowderTemperatureRow } from "./PowderTemperatureRow";

const CorrectionSwitches = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const settings = useCorrectionSettings();
  const updatePreferences = useSolverToolsUpdate();
  const { twist, twistDirection } = setup.profile.rifle;

  const updateSettings = (changes: Partial<CorrectionSettings>): void =>
    updatePreferences({ corrections: { ...settings, ...changes } });

  const renderSwitch = (name: OptionalCorrection): ReactElement => (
    <SwitchRow
      label={t(`solver.parts.${name}`)}
      detail={t(`solver.corrections.descriptions.${name}`)}
      value={settings[name]}
      onChange={(isEnabled) => updateSettings({ [name]: isEnabled })}
    />
  );

  return (
    <>
      <SolutionSummary profile={setup.profile} />
      <Text variant="caption" tone="muted">
        {t("solver.corrections.scope", { distance: formatQuantity(setup.input.distance) })}
      </Text>

      <SectionHeader
        title={t("solver.corrections.spin")}
        detail={
          twist &&
          t("solver.corrections.twist", {
            direction: t(`rifles.twistDirections.${twistDirection}`),
            twist: formatQuantity(twist),
          })
        }
      />
      {renderSwitch("spinDrift")}
      {renderSwitch("crosswindJump")}
      {!setup.trajectoryInput.spin && <MissingSpinCard profile={setup.profile} />}

      <SectionHeader title={t("solver.corrections.earth")} />
      {renderSwitch("coriolis")}
      <CoriolisFields settings={settings} onChange={updateSettings} />

      {setup.profile.load.projectile === "bullet" && (
        <>
          <SectionHeader title={t("solver.corrections.powder.section")} />
          <PowderTemperatureRow setup={setup} />
        </>
      )}
    </>
  );
};

export const OptionalCorrectionsScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("solver.corrections.title")} helpArticleId="optionalCorrections">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <CorrectionSwitches setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

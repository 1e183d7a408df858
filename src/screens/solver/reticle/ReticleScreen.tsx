import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateReticleScale } from "../../../analytics";
import { CorrectionNotices, OutOfReachView, Screen, SolverSetupGate } from "../../../components";
import { type SolverSetup, useKeepScreenAwake, usePreference, useTargetRow } from "../../../hooks";
import { createDefaultReticle, type Reticle } from "../../../validation";
import { MagnificationCard } from "./MagnificationCard";
import { ReticleCard } from "./ReticleCard";
import { ReticleHold } from "./ReticleHold";

const ScopeView = ({ setup, reticle }: { setup: SolverSetup; reticle: Reticle }): ReactElement => {
  const { magnification } = usePreference("solverTools");
  const row = useTargetRow(setup);
  if (!row) return <OutOfReachView setup={setup} />;

  return (
    <>
      <ReticleHold
        setup={setup}
        row={row}
        reticle={reticle}
        scale={calculateReticleScale(reticle, magnification)}
      />
      <MagnificationCard magnification={magnification} />
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </>
  );
};

export const ReticleScreen = (): ReactElement => {
  const { t } = useTranslation();
  useKeepScreenAwake();

  return (
    <SolverSetupGate title={t("solver.reticle.title")} helpArticleId="reticle">
      {(setup, headerProps) => {
        const { rifle } = setup.profile;
        const reticle = rifle.reticle ?? createDefaultReticle(rifle.clickValue.unit);
        return (
          <Screen {...headerProps}>
            <ReticleCard rifle={rifle} reticle={reticle} />
            <ScopeView setup={setup} reticle={reticle} />
          </Screen>
        );
      }}
    </SolverSetupGate>
  );
};

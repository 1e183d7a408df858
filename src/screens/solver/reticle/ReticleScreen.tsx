import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { selectMagnification } from "../../../analytics";
import {
  CorrectionNotices,
  OutOfReachMessage,
  RangeDialCard,
  Screen,
  SolutionContext,
  SolverSetupGate,
} from "../../../components";
import {
  type SolverSetup,
  useKeepScreenAwake,
  usePreference,
  useSolverDraft,
  useTargetRow,
  useWriteOperation,
} from "../../../hooks";
import { saveReticle } from "../../../services/storage";
import { createDefaultReticle } from "../../../validation";
import { MagnificationCard } from "./MagnificationCard";
import { ReticleCard } from "./ReticleCard";
import { ReticleHold } from "./ReticleHold";

const ScopeView = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { updateDraft } = useSolverDraft();
  const runWrite = useWriteOperation();
  const row = useTargetRow(setup);
  const { rifle, load } = setup.profile;
  const reticle = rifle.reticle ?? createDefaultReticle(rifle.clickValue.unit);
  const magnification = selectMagnification(reticle, usePreference("solverTools").magnification);

  const saveMagnification = (value: number): boolean =>
    runWrite((database) => saveReticle(database, rifle, { ...reticle, magnification: value }));

  return (
    <>
      <SolutionContext setup={setup} />
      <ReticleCard rifle={rifle} reticle={reticle} />
      {row ? (
        <ReticleHold setup={setup} row={row} reticle={reticle} magnification={magnification} />
      ) : (
        <OutOfReachMessage setup={setup} />
      )}
      <RangeDialCard
        projectile={load.projectile}
        distance={setup.input.distance}
        onChange={(distance) => updateDraft({ distance })}
      />
      <MagnificationCard magnification={magnification} onChange={saveMagnification} />
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </>
  );
};

export const ReticleScreen = (): ReactElement => {
  const { t } = useTranslation();
  useKeepScreenAwake();

  return (
    <SolverSetupGate title={t("solver.reticle.title")} helpArticleId="reticle">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <ScopeView setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};

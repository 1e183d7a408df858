import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { SolverSetup } from "../analytics";
import { calculateMuzzleVelocityMps, findBoreAngleRad } from "../ballistics";
import { formatQuantity, isInRange } from "../units";
import {
  createCorrectionInput,
  createTrajectoryInput,
  createZeroTrajectoryInput,
  type Profile,
  VELOCITY_RULE,
} from "../validation";
import { useCorrectionSettings } from "./useSolverToolsPreferences";
import { useSolverDraft } from "./useSolverDraft";

export type { SolverSetup };

/** `setup` is present exactly when `errors` is empty. */
type SolverSetupResult = { setup?: SolverSetup; errors: string[] };

/** Combines `profile` with the solver's inputs and settings. The zero is solved once per profile. */
export const useSolverSetup = (profile: Profile): SolverSetupResult => {
  const { t } = useTranslation();
  const { input, errors } = useSolverDraft();
  const correctionSettings = useCorrectionSettings();
  const boreAngleRad = useMemo(
    () => findBoreAngleRad(createZeroTrajectoryInput(profile)),
    [profile],
  );

  return useMemo(() => {
    if (boreAngleRad === undefined) {
      const distance = formatQuantity(profile.zero.distance);
      return { errors: [t("rifles.loadEditor.zeroUnreachable", { distance })] };
    }
    if (!input) return { errors: Object.values(errors) };

    const trajectoryInput = {
      ...createTrajectoryInput(profile, input),
      ...createCorrectionInput(correctionSettings),
    };
    if (!isInRange(calculateMuzzleVelocityMps(trajectoryInput), VELOCITY_RULE)) {
      const temperature = formatQuantity(input.temperature);
      return { errors: [t("solver.powderOutOfRange", { temperature })] };
    }
    return { setup: { profile, input, trajectoryInput, boreAngleRad }, errors: [] };
  }, [profile, input, errors, correctionSettings, boreAngleRad, t]);
};

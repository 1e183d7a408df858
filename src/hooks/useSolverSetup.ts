import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { findBoreAngleRad, type TrajectoryInput } from "../ballistics";
import { formatQuantity } from "../units";
import {
  createTrajectoryInput,
  createZeroTrajectoryInput,
  type Profile,
  type SolverInput,
} from "../validation";
import { useSolverDraft } from "./useSolverDraft";

/** What `integrateFlight(trajectoryInput, boreAngleRad, distancesM)` needs, with its sources. */
export type SolverSetup = {
  profile: Profile;
  input: SolverInput;
  trajectoryInput: TrajectoryInput;
  boreAngleRad: number;
};

/** `setup` is present exactly when `errors` is empty. */
type SolverSetupResult = { setup?: SolverSetup; errors: string[] };

/** Combines `profile` with the solver's inputs. The zero is solved once per profile. */
export const useSolverSetup = (profile: Profile): SolverSetupResult => {
  const { t } = useTranslation();
  const { input, errors } = useSolverDraft();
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

    const trajectoryInput = createTrajectoryInput(profile, input);
    return { setup: { profile, input, trajectoryInput, boreAngleRad }, errors: [] };
  }, [profile, input, errors, boreAngleRad, t]);
};

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  calculateSightInCorrections,
  findExpectedImpact,
  type SightInGroup,
} from "../../../analytics";
import { useSolverSetup } from "../../../hooks";
import { convertQuantity } from "../../../units";
import { type Profile, sightInPlanSchema } from "../../../validation";
import type { SightInFormProps, SightInResult, SightInTarget } from "./sightInProps";

/** Either `error` or `target` is present. `result` also needs a group. */
type SightInSolution = { error?: string; target?: SightInTarget; result?: SightInResult };

export const useSightInSolution = (
  { control }: SightInFormProps["form"],
  profile: Profile,
  group: SightInGroup | undefined,
): SightInSolution => {
  const { t } = useTranslation();
  const { setup, errors } = useSolverSetup(profile);
  const plan = sightInPlanSchema.safeParse(useWatch({ control, name: "plan" })).data;
  if (!setup) return { error: t("solver.sightIn.invalidSetup", { errors: errors.join(" ") }) };
  if (!plan) return { error: t("solver.sightIn.invalidPlan") };

  const expectedImpact = findExpectedImpact(setup, plan);
  if (!expectedImpact) return { error: t("solver.sightIn.outOfReach") };

  const distanceM = convertQuantity(plan.distance, "m");
  const target = { plan, distanceM, expectedImpact };
  if (!group) return { target };

  const { clickValue } = profile.rifle;
  const corrections = calculateSightInCorrections(group, expectedImpact, { distanceM, clickValue });
  return { target, result: { setup, target, group, corrections } };
};

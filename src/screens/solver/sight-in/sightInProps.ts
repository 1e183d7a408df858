import type { UseFormReturn } from "react-hook-form";

import type { SightInCorrections, SightInGroup, SolverSetup } from "../../../analytics";
import type { Impact, SightInForm, SightInPlan, SightInValues } from "../../../validation";

export type SightInFormProps = { form: UseFormReturn<SightInForm, unknown, SightInValues> };

/** The paper that is shot at, and where the group should land on it. */
export type SightInTarget = { plan: SightInPlan; distanceM: number; expectedImpact: Impact };

export type GroupEntryProps = SightInFormProps & { target: SightInTarget };

export type SightInResult = {
  setup: SolverSetup;
  target: SightInTarget;
  group: SightInGroup;
  corrections: SightInCorrections;
};

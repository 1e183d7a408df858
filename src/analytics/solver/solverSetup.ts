import type { TrajectoryInput } from "../../ballistics";
import type { Profile, SolverInput } from "../../validation";

/** What `integrateFlight(trajectoryInput, boreAngleRad, distancesM)` needs, with its sources. */
export type SolverSetup = {
  profile: Profile;
  input: SolverInput;
  trajectoryInput: TrajectoryInput;
  boreAngleRad: number;
};

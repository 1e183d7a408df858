import { useMemo } from "react";

import { integrateFlight, type TrajectoryRow } from "../ballistics";
import { convertQuantity } from "../units";
import type { SolverSetup } from "./useSolverSetup";

/** The row at the solver's distance, or `undefined` if the projectile does not reach it. */
export const useTargetRow = ({
  trajectoryInput,
  boreAngleRad,
  input,
}: SolverSetup): TrajectoryRow | undefined =>
  useMemo(
    () =>
      integrateFlight(trajectoryInput, boreAngleRad, [convertQuantity(input.distance, "m")]).at(0),
    [trajectoryInput, boreAngleRad, input],
  );

import { useMemo } from "react";

import { findFlightLimits, type FlightLimits } from "../ballistics";
import type { SolverSetup } from "./useSolverSetup";

/** The longest flight of the app. It is memoised by value, so a change of distance skips it. */
export const useFlightLimits = ({ trajectoryInput, boreAngleRad }: SolverSetup): FlightLimits => {
  const inputJson = JSON.stringify(trajectoryInput);
  return useMemo(
    () => findFlightLimits(JSON.parse(inputJson), boreAngleRad),
    [inputJson, boreAngleRad],
  );
};

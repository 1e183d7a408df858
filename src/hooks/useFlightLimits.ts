import memoizeOne from "memoize-one";
import { useMemo } from "react";

import { findFlightLimits, type FlightLimits } from "../ballistics";
import type { SolverSetup } from "./useSolverSetup";

/** Keyed by value, so that a change of distance or of screen does not repeat the flight. */
const findCachedFlightLimits = memoizeOne(
  findFlightLimits,
  (newArguments, lastArguments) => JSON.stringify(newArguments) === JSON.stringify(lastArguments),
);

export const useFlightLimits = ({ trajectoryInput, boreAngleRad }: SolverSetup): FlightLimits =>
  useMemo(
    () => findCachedFlightLimits(trajectoryInput, boreAngleRad),
    [trajectoryInput, boreAngleRad],
  );
